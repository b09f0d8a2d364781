import { useEffect, useMemo, useState } from 'react';
import { resources } from '../api/resources';
import { CompanyContext } from '../hooks/useCompany';
import { useResource } from '../hooks/useResource';
import { useToday } from '../hooks/useToday';
import { saveActiveCompany, sessionStore } from '../api/session';
import RootStack from './RootStack';

export default function CompanyProvider({ companies, timeZone }) {
  const [chosenId, chooseCompany] = useState(sessionStore.get().session?.activeCompanyId);
  const company = companies.find(({ id }) => id === chosenId) ?? companies[0];
  // Once shown, a company stays active even if another comes to sort before it.
  if (company.id !== chosenId) chooseCompany(company.id);

  const today = useToday(timeZone);
  // Keeps the letterhead and the support contact on the device for when it is offline.
  useResource(resources.profile(company.id));

  useEffect(() => {
    saveActiveCompany(company.id);
  }, [company.id]);

  const value = useMemo(() => ({ company, companies, chooseCompany, today }), [company, companies, today]);
  return (
    <CompanyContext value={value}>
      <RootStack />
    </CompanyContext>
  );
}
