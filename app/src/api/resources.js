/**
 * One thing that the API serves. Screens name what they need with these, and the hooks fetch and cache it.
 *
 * @typedef {object} Resource
 * @property {string} companyId Whose data it is; blank for the list of companies
 * @property {string} path
 * @property {Record<string, string | number>} params The query, without blank values
 * @property {string} expects A field that its reply always has
 * @property {boolean} [isRecord] Whether it is a single record, which can be deleted
 */

const withoutBlanks = (params) => Object.fromEntries(Object.entries(params).filter(([, value]) => value));

const ofCompany = (companyId, path, expects, params = {}) => ({
  companyId,
  path: `/companies/${companyId}${path}`,
  expects,
  params: withoutBlanks(params),
});

/** @type {Record<string, (...args: any[]) => Resource>} */
export const resources = {
  companies: () => ({ companyId: '', path: '/companies', expects: 'items', params: {} }),
  profile: (companyId) => ofCompany(companyId, '', 'support'),
  sources: (companyId) => ofCompany(companyId, '/sources', 'items'),
  dashboard: (companyId, range) => ofCompany(companyId, '/dashboard', 'trips_by_month', range),
  checks: (companyId, range) => ofCompany(companyId, '/checks', 'items', range),
  findings: (companyId, check, range) => ofCompany(companyId, `/checks/${check}`, 'items', range),
  firstFindings: (companyId, check, range) =>
    resources.findings(companyId, check, { ...range, page_size: 6 }),
  reconciliation: (companyId, party, range) =>
    ofCompany(companyId, '/reconciliation', 'outstanding', { ...range, party }),
  list: (companyId, name, params) => ofCompany(companyId, `/${name}`, 'items', params),
  listTotals: (companyId, name, params) => ofCompany(companyId, `/${name}/totals`, 'totals', params),
  find: (companyId, params) => ofCompany(companyId, '/find', 'items', params),
  choices: (companyId, name, params) => ofCompany(companyId, `/${name}`, 'items', params),
  report: (companyId, name, params) => ofCompany(companyId, `/reports/${name}`, 'groups', params),
  // The smallest page, for a screen that shows only a report's totals.
  reportTotals: (companyId, name, params) =>
    resources.report(companyId, name, { ...params, rows: 'none', page_size: 1 }),
  payee: (companyId, payee, range) =>
    ofCompany(companyId, `/payees/${encodeURIComponent(payee)}`, 'items', range),
  payeeStatement: (companyId, payee, range) =>
    ofCompany(companyId, `/payees/${encodeURIComponent(payee)}/statement`, 'vouchers', range),
  record: (companyId, type, id) => ({
    companyId,
    path: `/${type}s/${encodeURIComponent(id)}`,
    expects: 'mismatches',
    params: {},
    isRecord: true,
  }),
};

export const withParams = (resource, params) => ({
  ...resource,
  params: withoutBlanks({ ...resource.params, ...params }),
});

/** The path and query, the same in whatever order the parameters were given. */
export function addressOf({ path, params = {} }) {
  const query = Object.keys(params)
    .sort()
    .map((name) => `${name}=${encodeURIComponent(params[name])}`)
    .join('&');
  return query ? `${path}?${query}` : path;
}

export const cacheKeyOf = (resource) => resource.companyId + addressOf(resource);
