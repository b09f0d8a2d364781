import Card from '../../components/layout/Card';
import Facts from '../../components/layout/Facts';
import { isBilledToOther } from '../../components/records/invoices';
import { t } from '../../i18n/translate';
import { invoiceSum } from '../../utils/sums';
import { factOf, factsOf, fieldText, joinWithDots, labelled, labelledUnlessZero } from '../../utils/text';
import RecordScreen from '../records/RecordScreen';
import { atRate } from '../records/rows';
import { invoicePdf } from './invoicePdf';

const headline = (invoice) => ({
  lead: factOf('total', invoice),
  figures: [factOf('paid', invoice), { ...factOf('outstanding', invoice), label: t('invoice.balanceDue') }],
});

const lineRow = (line, index) => ({
  key: index,
  title: line.description,
  figure: fieldText('amount', line),
  details: [joinWithDots(labelled('hsn', line), atRate('quantity', line))],
  note: labelledUnlessZero('gst_rate', line),
});

const sections = ({ lines }) => [
  {
    key: 'lines',
    heading: { label: t('invoice.lines', { count: lines.length }) },
    rows: lines.length ? lines.map(lineRow) : [{ key: 'none', title: t('invoice.noLines'), quiet: true }],
  },
];

function particulars(invoice) {
  const isSameName = invoice.customer_name.trim() && !isBilledToOther(invoice);
  const names = isSameName ? ['customer_name'] : ['customer_name', 'party_name'];
  const fields = [...names, 'contact', 'date', 'due_date', 'status'];
  return factsOf(
    fields.filter((field) => invoice[field]?.trim()),
    invoice,
  );
}

const sum = (invoice) => (
  <Card title={t('sum.title')}>
    <Facts facts={invoiceSum(invoice)} />
  </Card>
);

export default function InvoiceScreen({ route }) {
  return (
    <RecordScreen
      type="invoice"
      id={route.params.id}
      number={(invoice) => invoice.invoice_no}
      headline={headline}
      sections={sections}
      footer={sum}
      buildPdf={invoicePdf}
      shareLabel={t('invoice.savePdf')}
    >
      {(invoice) => (
        <Card>
          <Facts facts={particulars(invoice)} />
        </Card>
      )}
    </RecordScreen>
  );
}
