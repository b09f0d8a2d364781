import { DASH } from '../../../../common/books/columns';
import { resources } from '../../api/resources';
import PeriodStepper from '../../components/controls/PeriodStepper';
import AppText from '../../components/layout/AppText';
import DataScreen from '../../components/layout/DataScreen';
import TotalsCard from '../../components/layout/TotalsCard';
import { toEntries } from '../../components/lists/entries';
import Callout from '../../components/states/Callout';
import StateCard from '../../components/states/StateCard';
import { useCompany } from '../../hooks/useCompany';
import { useOpen } from '../../hooks/useOpen';
import { usePeriod } from '../../hooks/usePeriod';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useScreenResource } from '../../hooks/useScreenResource';
import { t } from '../../i18n/translate';
import { fieldTitle, joinWithDots } from '../../utils/text';
import { voucherCard } from './layouts';
import { isPayeeName } from './links';
import { payeeSections } from './payeeSections';
import StatementButton from './StatementButton';

/** Where one payee stands: what they were paid in the period, what is to pay, and their diesel. */
export default function PayeeScreen() {
  const { company } = useCompany();
  const open = useOpen();
  const period = usePeriod();
  const [{ payee: key, label }] = useRouteParams();
  const query = useScreenResource(key ? resources.payee(company.id, key, period.range) : null);
  const payee = query.body;

  if (!key || (payee && !isPayeeName(payee.name))) {
    return (
      <DataScreen query={query} title={fieldTitle('payee')}>
        <StateCard icon="search" title={t('payee.unknown')} />
      </DataScreen>
    );
  }

  const card = payee ? voucherCard(payee.totals) : { lead: { label: t('sum.netPaid'), value: DASH } };
  return (
    <DataScreen
      query={query}
      title={payee?.name ?? label ?? fieldTitle('payee')}
      subtitle={payee?.pan ? t('payee.pan', { pan: payee.pan }) : undefined}
      runningTotal={payee && joinWithDots(card.lead.value, card.lead.label)}
      entries={payee && toEntries(payeeSections(payee, open))}
      footer={payee && <AppText variant="small">{t('owners.howKnown')}</AppText>}
      dock={payee && <StatementButton payee={payee.key} range={period.range} />}
    >
      <TotalsCard {...card} outdated={query.outdated} />
      <PeriodStepper period={period} />
      {payee?.pan_missing && <Callout message={t('payee.noPan')} />}
    </DataScreen>
  );
}
