import assert from 'node:assert/strict';
import { after, before } from 'node:test';
import { parse } from 'csv-parse/sync';
import { addMember } from '../../src/services/accounts/memberships.js';
import { startServer } from '../support/server.js';

export const TODAY = '2027-01-06';
export const DECEMBER = { from: '2026-12-01', to: '2026-12-31' };

const USER = { identifier: 'accounts@example.com', password: 'a long test password' };

const zeros = (names) => Object.fromEntries(names.split(' ').map((name) => [name, 0]));

// What a desktop must supply, for tests that care about only a few columns.
const DEFAULTS = {
  trucks: { reg_no: 'MH 01 ZZ 0001' },
  drivers: { name: 'Driver 01' },
  parties: { name: 'Some Works' },
  trips: {
    ...{ date: TODAY, destination: 'Wai', material: 'Grit', challan_no: '', slip_no: '' },
    ...zeros('gross_wt tare_wt net_wt rate freight advance'),
  },
  fuel_entries: { date: TODAY, pump: 'Some Fuels', mode: 'credit', ...zeros('litres amount') },
  bills: { date: TODAY, bill_no: 'B', ...zeros('quantity rate gross deductions net') },
  bill_trips: zeros('quantity rate amount'),
  invoices: {
    ...{ date: TODAY, due_date: TODAY, invoice_no: 'I', customer_name: 'Some Works', status: 'billed' },
    ...zeros('taxable cgst sgst igst total paid'),
  },
  invoice_lines: { description: 'Freight', ...zeros('quantity rate amount gst_rate') },
  vouchers: {
    ...{ date: TODAY, voucher_no: 'V', payee: 'Some Owner', mode: 'bank' },
    ...zeros('gross tds diesel_deduction net'),
  },
  receipts: { date: TODAY, mode: 'bank', amount: 0 },
};

const HAS_TRUCK = ['trips', 'fuel_entries'];
const HAS_PARTY = ['trips', 'bills', 'invoices', 'receipts'];
const UNOWNED = ['bill_trips', 'invoice_lines'];

async function joinCompany(server, token, id) {
  async function insert(table, rows) {
    if (rows.length === 0) return [];
    const owned = rows.map((row) => (UNOWNED.includes(table) ? row : { company_id: id, ...row }));
    const columns = [...new Set(owned.flatMap(Object.keys))];
    return server.sql(
      `insert into ${table} (${columns})
       select ${columns} from json_populate_recordset(null::${table}, $1::text::json) returning *`,
      [JSON.stringify(owned)],
    );
  }

  const usual = {};
  const usualId = async (table) => (usual[table] ??= (await add(table)).id);

  async function addAll(table, rows) {
    const defaults = { ...DEFAULTS[table] };
    if (HAS_TRUCK.includes(table)) defaults.truck_id = await usualId('trucks');
    if (HAS_PARTY.includes(table)) defaults.party_id = await usualId('parties');
    return insert(
      table,
      rows.map((row) => ({ ...defaults, ...row })),
    );
  }
  const add = async (table, fields = {}) => (await addAll(table, [fields]))[0];

  const ask = (path, query = {}) => {
    const given = Object.entries(query).filter(([, value]) => value !== undefined);
    return server.get(`/companies/${id}${path}?${new URLSearchParams(given)}`, token);
  };
  function bodyOf({ status, body }) {
    assert.equal(status, 200, body.message);
    return body;
  }
  const get = async (path, query) => bodyOf(await ask(path, query));

  await server.db.write((trx) =>
    addMember(trx, { identifier: USER.identifier, companyId: id, role: 'staff' }),
  );

  return {
    id,
    insert,
    add,
    addAll,
    ask,
    get,
    report: (name, query) => get(`/reports/${name}`, query),
    detail: async (table, record) => bodyOf(await server.get(`/${table}/${record.id}`, token)),
    csv: async (path, query) =>
      parse(await get(path, { ...query, format: 'csv' }), { bom: true, columns: true }),
    async pages(path, query) {
      const pages = [await get(path, query)];
      while (pages.at(-1).next_page) pages.push(await get(path, { ...query, page: pages.at(-1).next_page }));
      return pages;
    },
  };
}

/** Runs a server for a test file. `newCompany()` gives empty books to write as a desktop and read as a user. */
export function useOffice(prepare = () => ({})) {
  const office = {};
  before(async () => {
    office.server = await startServer(await prepare());
    await office.server.addUser(USER);
    const { token } = await office.server.signIn(USER.identifier, USER.password);
    office.token = token;
    office.joinCompany = (id) => joinCompany(office.server, token, id);
    office.newCompany = async ({ fy_start_month = 4 } = {}) => {
      const [{ id }] = await office.server.sql(
        `insert into companies (name, address, phone, email, fy_start_month)
         values ('Test Roadlines', '', '', '', $1) returning id`,
        [fy_start_month],
      );
      return office.joinCompany(id);
    };
  });
  after(() => office.server.close());
  return office;
}

export const rowsOf = (report) => report.groups.flatMap((group) => group.rows);

/** The named fields of each item, as an array of arrays, or of values for one field. */
export const pluck = (items, ...fields) =>
  items.map((item) => (fields.length === 1 ? item[fields[0]] : fields.map((field) => item[field])));
