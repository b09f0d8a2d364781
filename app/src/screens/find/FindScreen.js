import { useState } from 'react';
import { DETAILED_TYPES } from '../../../../common/books/records';
import { resources } from '../../api/resources';
import Chips from '../../components/controls/Chips';
import SearchRow from '../../components/controls/SearchRow';
import DataScreen from '../../components/layout/DataScreen';
import { toEntries } from '../../components/lists/entries';
import { foundRow } from '../../components/records/foundRow';
import StateCard from '../../components/states/StateCard';
import { useCompany } from '../../hooks/useCompany';
import { oneOf, useRouteParams } from '../../hooks/useRouteParams';
import { useScreenResource } from '../../hooks/useScreenResource';
import { useSearch } from '../../hooks/useSearch';
import { t } from '../../i18n/translate';
import { optionsOf } from '../../utils/text';

/** Trips, bills, invoices and vouchers of any date. */
export default function FindScreen() {
  const { company, today } = useCompany();
  const [params, setParams] = useRouteParams();
  const search = useSearch();
  const { q } = search;
  const type = oneOf(DETAILED_TYPES, params.type);
  const query = useScreenResource(q ? resources.find(company.id, { q, type }) : null);
  const { body, outdated } = query;
  // A search that was brought along has its answer to show, which the keyboard would cover.
  const [startsBlank] = useState(!q);

  const toRow = (record) => foundRow(record, { q, today });
  const allKinds = { label: t('find.allKinds'), onPress: () => setParams({ type: '' }) };

  return (
    <DataScreen
      query={query}
      title={t('find.title')}
      subtitle={t('find.allDates')}
      entries={body && toEntries([{ key: 'found', rows: body.items, toRow }])}
    >
      <SearchRow search={search} hint={t('find.hint')} autoFocus={startsBlank} />
      <Chips
        label={t('find.kind')}
        options={optionsOf('find.kind', ['', ...DETAILED_TYPES])}
        value={type}
        onChange={(value) => setParams({ type: value })}
      />
      {!q && <StateCard icon="search" title={t('find.start')} hint={t('find.startHint')} />}
      {body?.items.length === 0 && !outdated && (
        <StateCard
          icon="search"
          title={t('empty.search', { search: q })}
          hint={t('find.noMatchHint')}
          actions={type ? [allKinds] : []}
        />
      )}
    </DataScreen>
  );
}
