import { formatField } from '../../../../common/books/columns';
import { groupsOf } from '../../api/pages';
import { t } from '../../i18n/translate';
import { coverageText } from '../../utils/dateText';
import { joinWithDots } from '../../utils/text';
import { markup } from './markup';
import { dataRow, factStrip, ON_PAPER, paper, table, totalRow } from './page';

const isBalance = ({ key }) => key === 'balance';

// A running balance is totalled by where it ends.
const closed = (totals) => ({ ...totals, balance: totals.closing });

function groupRows(columns, group, groupNote) {
  const rows = group.rows.map((row) => dataRow(columns, row));
  if (!group.label) return rows;
  const fullWidth = (text, style) =>
    markup`<tr class="${style}"><td colspan="${columns.length}" class="long">${text}</td></tr>`;
  const note = groupNote?.(group.totals, ON_PAPER);
  return [
    fullWidth(group.label, 'group'),
    rows,
    totalRow(columns, t('paper.subtotal', { group: group.label }), closed(group.totals)),
    note && fullWidth(note, 'muted lines'),
  ];
}

/** A running balance opens with what was brought forward, so that the first row can be checked. */
function broughtForward(columns, totals) {
  const balance = columns.find(isBalance);
  if (!balance) return null;
  const amount = formatField(balance, { balance: totals.opening }, ON_PAPER);
  return markup`<tr><td colspan="${columns.length - 1}">${t('report.opening')}</td><td class="figure">${amount}</td></tr>`;
}

/** The paper of a list, summary or report, holding every row of `body`. */
export function tablePdf(
  { title, subject, day, resource, columns, totals, filters, groupNote, footnote },
  body,
  details,
) {
  // On paper a group is a heading, not a column.
  const printed = columns.filter(({ key }) => key !== 'group');
  const { from, to, q } = resource.params;
  const scope = [
    { label: t('paper.subject'), value: subject },
    {
      label: t('paper.period'),
      value: coverageText(day ? { from: day, to: day } : from && { from, to }, body),
    },
    { label: t('paper.search'), value: q },
    { label: t('paper.filters'), value: filters },
  ];
  const card = totals(body.totals, ON_PAPER);
  const content = [
    factStrip(scope.filter(({ value }) => value)),
    factStrip([card.lead, ...card.figures]),
    [card.note, footnote, q && printed.some(isBalance) && t('report.balancesWhole')].map(
      (note) => note && markup`<p class="muted lines">${note}</p>`,
    ),
    table(joinWithDots(details.company.name, title, subject), printed, [
      broughtForward(printed, body.totals),
      // Under its month's name, one day's subtotal would pass for the month's.
      groupsOf(body).map((group) => groupRows(printed, day ? { rows: group.rows } : group, groupNote)),
      totalRow(printed, t('paper.total'), closed(body.totals)),
    ]),
  ];
  return paper({ ...details, title, content });
}
