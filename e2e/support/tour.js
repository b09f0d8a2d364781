import { layoutOf } from '../../common/reports/layout.js';
import { REPORTS } from '../../common/reports/reports.js';

const MENU_REPORTS = Object.keys(REPORTS)
  .filter((name) => !REPORTS[name].forOwners)
  .map((name) => layoutOf(name));

/** Walks from the dashboard through every screen and sheet, calling `look(name)` at each. */
export async function tour(phone, look) {
  const loaded = async (name) => {
    await phone.see(/Updated/);
    await phone.settle();
    await look(name.toLowerCase().replaceAll(' ', '-'));
  };
  const sheet = async (name, control) => {
    await phone.tap(control);
    await phone.page.getByRole('dialog').waitFor();
    await phone.settle();
    await look(name);
    await phone.tap('Close');
  };
  const behindFirstRow = async (name) => {
    await phone.tapRow('');
    await loaded(name);
    await phone.tap('Back');
  };

  const debtor = async () => {
    const isFolded = (await phone.shown(phone.page.getByTestId('group')).count()) === 0;
    await (isFolded ? phone.tapRow('') : phone.tap(/^Open /));
    await loaded('debtor');
    await sheet('reminder', /^Remind /);
    await phone.tap('Back');
  };

  await phone.tap('Financial year');
  await loaded('dashboard');
  await sheet('companies', /, switch company$/);

  await phone.tap('Transactions');
  await phone.pickRange('Last month');
  for (const list of ['Trips', 'Bills', 'Invoices', 'Vouchers']) {
    await phone.tap(list);
    await loaded(list);
    await behindFirstRow(list.slice(0, -1));
  }
  await sheet('range', /^Date range, /);
  await sheet('filters', /^Filters/);
  await sheet('export', 'Share or export');
  await phone.tap('Payees');
  await loaded('payees');
  await behindFirstRow('payee');
  for (const view of ['Periods', 'To pay', 'Diesel']) {
    await phone.tap(view);
    await loaded(`vouchers ${view}`);
  }

  await phone.tap('Find');
  await phone.search('ra');
  await loaded('find');
  await phone.tap('Back');

  await phone.tap('Reports');
  await look('reports');
  for (const { title, line } of MENU_REPORTS) {
    await phone.openReport(title);
    if (title === 'Account') await phone.pickRange('Last month');
    await loaded(title);
    if (line) await behindFirstRow(`${title} line`);
    if (title === 'Destination Report') await sheet('parties', 'All parties');
    if (title === 'Transport Summary') await sheet('sort', /^Filters/);
    if (title === 'Outstanding Report') await debtor();
    await phone.tap('Back');
  }

  await phone.tap('Organisation');
  await loaded('organisation');
}
