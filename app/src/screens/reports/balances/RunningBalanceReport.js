import AppText from '../../../components/layout/AppText';
import { t } from '../../../i18n/translate';
import { fieldText } from '../../../utils/text';
import Report from '../Report';

/** A report whose rows have a running balance, between its opening and its closing balance. */
export default function RunningBalanceReport({ report, children, ...props }) {
  function balanceSection(end, totals) {
    const balance = report.layout.figures.find(({ key }) => key === end);
    const row = {
      key: end,
      title: t(`export.${end}`),
      figure: fieldText(balance, totals),
      quiet: end === 'opening',
    };
    return { key: end, rows: [row] };
  }

  function betweenBalances(sections, { totals, next_page: nextPage }) {
    if (sections.length === 0) return sections;
    const closing = nextPage ? [] : [balanceSection('closing', totals)];
    return [balanceSection('opening', totals), ...sections, ...closing];
  }

  return (
    <Report report={report} withSections={betweenBalances} {...props}>
      {children}
      {report.search.q !== '' && <AppText variant="small">{t('export.balancesWhole')}</AppText>}
    </Report>
  );
}
