import { column, formatField } from '../../../../common/books/columns';
import Card from '../../components/layout/Card';
import DetailScreen from '../../components/layout/DetailScreen';
import Facts from '../../components/layout/Facts';
import { t } from '../../i18n/translate';
import { invoicePdf } from './invoicePdf';
import { invoiceSum } from '../../utils/sums';
import { joinWithDots, factsOf, labelled } from '../../utils/text';
import { totalsCard } from '../../utils/totals';
import { atRate } from './rows';

const headline = totalsCard({
  lead: 'total',
  figures: ['paid', column('outstanding', { title: t('invoice.balanceDue') })],
});

const lineRow = (line, index) => ({
  key: index,
  title: line.description,
  figure: formatField('amount', line),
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
    <DetailScreen
      type="invoice"
      id={route.params.id}
      number={(invoice) => invoice.invoice_no}
      headline={headline}
      sections={sections}
      footer={sum}
      paper={invoicePdf}
      shareLabel={t('invoice.savePdf')}
    >
      {(invoice) => (
        <Card>
          <Facts facts={factsOf(['customer_name', 'contact', 'date', 'due_date', 'status'], invoice)} />
        </Card>
      )}
    </DetailScreen>
  );
}
