import { formatDeduction, formatMoney, isNegative, isZero } from '../../../../common/format';
import { resources } from '../../api/resources';
import RowCard from '../../components/lists/RowCard';
import Callout from '../../components/states/Callout';
import { useCompany } from '../../hooks/useCompany';
import { useScreenResource } from '../../hooks/useScreenResource';
import { t } from '../../i18n/translate';

// The sign matters: money received is added back here, which no reader would assume.
const formatAddition = (amount) => (isNegative(amount) ? formatMoney(amount) : `+${formatMoney(amount)}`);

// From a ledger's closing balance to the party's outstanding, with how each step is written.
const STEPS = {
  invoiced_later: formatAddition,
  received_later: formatDeduction,
  not_set_off: formatAddition,
  paid_without_receipt: formatDeduction,
  overpaid: formatAddition,
};

/** Says why the ledger in `query` closes at another amount than the party's outstanding, if it does. */
export default function LedgerDifference({ partyId, range, query }) {
  const { company } = useCompany();
  const {
    body: amounts,
    error,
    outdated,
  } = useScreenResource(resources.reconciliation(company.id, partyId, range), { after: query });
  if (error && !query.error) return <Callout tone="red" message={t('difference.failed')} />;

  // The two are read apart, so the steps are shown only if they start from the balance on screen.
  const fitsLedger = amounts && !outdated && amounts.closing === query.body?.totals.closing;
  if (!fitsLedger || amounts.closing === amounts.outstanding) return null;

  const steps = Object.keys(STEPS).filter((step) => !isZero(amounts[step]));
  const row = {
    key: 'difference',
    title: t('difference.title'),
    figure: formatMoney(amounts.outstanding),
    details: steps.map((step) => `${t(`difference.${step}`)}: ${formatMoney(amounts[step])}`),
    facts: [
      { label: t('difference.closing'), value: formatMoney(amounts.closing) },
      ...steps.map((step) => ({ label: t(`difference.${step}`), value: STEPS[step](amounts[step]) })),
      {
        label: t('difference.outstanding'),
        value: formatMoney(amounts.outstanding),
        isSum: true,
        opens: ['report', { name: 'outstanding', party: partyId }],
      },
    ],
  };
  return <RowCard rows={[row]} />;
}
