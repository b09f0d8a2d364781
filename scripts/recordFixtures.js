import { presetRanges } from '../common/ranges.js';

const RECORD_TYPES = ['trip', 'bill', 'invoice', 'voucher'];

const LISTS = {
  trips: [{}, { status: 'no_voucher' }],
  bills: [{}],
  invoices: [{}, { status: 'billed' }, { status: 'non_billed' }],
  vouchers: [{}],
  'vouchers/summary': ['payee', 'month', 'quarter'].map((by) => ({ by })),
  'reports/diesel': [{ by: 'truck' }, { by: 'pump' }],
  ...Object.fromEntries(
    [
      'account',
      'bill-register',
      'cash',
      'destination',
      'trip-income',
      'loading-slip',
      'transport-summary',
    ].map((name) => [`reports/${name}`, [{}]]),
  ),
};
const UNDATED = ['reports/pending-challan', 'reports/outstanding'];

/** What a real `server` answers `account` for this month and last, with every page, line and listed record. */
export async function recordFixtures(server, account, today) {
  const login = await server.signIn(account.identifier, account.password);
  const replies = new Map();

  async function record(companyId, path, params = {}, listedType) {
    const url = `${path}?${new URLSearchParams(params)}`;
    if (replies.has(url)) return replies.get(url).body;
    const { status, body } = await server.get(url, login.token);
    if (status !== 200) throw new Error(`${url} answered ${status}: ${body.message}`);
    replies.set(url, { companyId, path, params, body });

    if (body.next_page) await record(companyId, path, { ...params, page: body.next_page }, listedType);
    for (const { id, drill, type = listedType } of body.items ??
      body.groups?.flatMap(({ rows }) => rows) ??
      []) {
      const { page, ...view } = params;
      if (drill) await record(companyId, path, { ...view, drill });
      if (RECORD_TYPES.includes(type)) await record(companyId, `/${type}s/${id}`);
    }
    return body;
  }

  const { items: companies } = await record('', '/companies');
  for (const { id, fy_start_month: startMonth } of companies) {
    const base = `/companies/${id}`;
    const presets = presetRanges(today, startMonth);
    await record(id, base);
    for (const range of Object.values(presets)) await record(id, `${base}/dashboard`, range);
    for (const name of UNDATED) await record(id, `${base}/${name}`);
    for (const range of [presets.thisMonth, presets.lastMonth]) {
      for (const [name, filters] of Object.entries(LISTS)) {
        for (const filter of filters)
          await record(id, `${base}/${name}`, { ...range, ...filter }, name.slice(0, -1));
      }
    }
  }
  return { login, companyIds: companies.map(({ id }) => id), replies: [...replies.values()] };
}
