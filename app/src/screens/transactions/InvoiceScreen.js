import Card from '../../components/layout/Card';
import RecordScreen from '../records/RecordScreen';
import Facts from '../../components/layout/Facts';
import { t } from '../../i18n/translate';
import { invoicePdf } from './invoicePdf';
import { invoiceSum } from '../../utils/sums';
import { factOf, factsOf, fieldText, joinWithDots, labelled } from '../../utils/text';
import { atRate } from '../records/rows';

const headline = (invoice) => ({
  lead: factOf('total', invoice),
  figures: [factOf('paid', invoice), { ...factOf('outstanding', invoice), label: t('invoice.balanceDue') }],
});

const lineRow = (line, index) => ({
  key: index,
  title: line.description,
  figure: fieldText('amount', line),
  details: [joinWithDots(labelled('hsn', line), atRate('quantity', line))],
  note: labelled('gst_rate', line),
});

const sections = ({ lines }) => [
  {
    key: 'lines',
    heading: { label: t('invoice.lines', { count: lines.length }) },
    rows: lines.length ? lines.map(lineRow) : [{ key: 'none', title: t('invoice.noLines'), quiet: true }],
  },
];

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
          <Facts facts={factsOf(['customer_name', 'contact', 'date', 'due_date', 'status'], invoice)} />
        </Card>
      )}
    </RecordScreen>
  );
}
