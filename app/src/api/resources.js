// A resource names one thing the API serves. `expects` is a field that its reply always has.

const withoutBlanks = (params) => Object.fromEntries(Object.entries(params).filter(([, value]) => value));

const ofCompany = (companyId, path, expects, params = {}) => ({
  companyId,
  path: `/companies/${companyId}${path}`,
  expects,
  params: withoutBlanks(params),
});

export const resources = {
  companies: () => ({ companyId: '', path: '/companies', expects: 'items', params: {} }),
  profile: (companyId) => ofCompany(companyId, '', 'support'),
  dashboard: (companyId, range) => ofCompany(companyId, '/dashboard', 'trips_by_month', range),
  list: (companyId, name, params) => ofCompany(companyId, `/${name}`, 'items', params),
  report: (companyId, name, params) => ofCompany(companyId, `/reports/${name}`, 'groups', params),
  record: (companyId, type, id) => ({
    companyId,
    path: `/${type}s/${id}`,
    expects: 'mismatches',
    params: {},
  }),
};

export const withParams = (resource, params) => ({
  ...resource,
  params: withoutBlanks({ ...resource.params, ...params }),
});

/** The company's id, then the query. */
export function cacheKeyOf({ companyId, path, params }) {
  const query = Object.keys(params)
    .sort()
    .map((name) => `${name}=${encodeURIComponent(params[name])}`)
    .join('&');
  return `${companyId}${path}${query && `?${query}`}`;
}
