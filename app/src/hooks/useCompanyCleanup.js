import { useEffect, useRef } from 'react';
import { dropReadAhead } from '../api/readAhead';
import { t } from '../i18n/translate';
import { COMPANIES_KEY, dropCached } from '../offline/replyCache';
import { deleteExports } from '../services/files';
import { toast } from '../services/toast';

/** Removes from the device whatever belongs to a company that has left the user's list. */
export function useCompanyCleanup(companies) {
  const known = useRef([]);

  useEffect(() => {
    if (!companies) return;
    const isOfLostCompany = (key) => key !== COMPANIES_KEY && !companies.some(({ id }) => key.startsWith(id));
    dropCached(isOfLostCompany);
    dropReadAhead(isOfLostCompany);
    const lost = known.current.find((before) => !companies.some(({ id }) => id === before.id));
    known.current = companies;
    if (!lost) return;
    deleteExports();
    toast(t('company.removed', { company: lost.name }));
  }, [companies]);
}
