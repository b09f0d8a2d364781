// What the stand-in records. A request is `{ path, params }`, exactly as a screen sends it, and may have
// `leadsTo(body)`, which gives the requests that a tap on its reply makes. For a new screen, add a line here.
import { comparedRange } from '../common/comparison.js';
import { presetRanges } from '../common/ranges.js';
import { DECLARATIONS, drillParams, layoutOf, variantsOf } from '../common/reports/layout.js';

const TYPES_WITH_A_SCREEN = ['trip', 'bill', 'invoice', 'voucher'];
const LISTS_WITH_TOTALS_APART = ['trips', 'bills', 'invoices'];

function recordRequests(rows, listedType) {
  return rows
    .map(({ id, type = listedType }) => ({ id, type }))
    .filter(({ id, type }) => id && TYPES_WITH_A_SCREEN.includes(type))
    .map(({ id, type }) => ({ path: `/${type}s/${id}`, leadsTo: linkedRecords }));
}

function linkedRecords({ bill, voucher, trips = [] }) {
  return [
    ...recordRequests(bill ? [bill] : [], 'bill'),
    ...recordRequests(voucher ? [voucher] : [], 'voucher'),
    ...recordRequests(trips, 'trip'),
  ];
}

/** The requests of one company's screens. `base` is its path. */
function companyRequests(base, presets, today) {
  const request = (path, params, leadsTo) => ({ path: `${base}/${path}`, params, leadsTo });

  /** A list or a report as it is shown, folded and printed. */
  function view(name, params) {
    const { path, parameters } = layoutOf(name, params);
    const shown = [request(path, params, (body) => behindView(name, params, body))];
    if (parameters.includes('group') && !params.group) shown.push(request(path, { ...params, rows: 'none' }));
    const printed = shown.map((each) => request(path, { ...each.params, format: 'print' }));
    const totals = LISTS_WITH_TOTALS_APART.includes(name) ? [request(`${path}/totals`, params)] : [];
    return [...shown, ...printed, ...totals];
  }

  function behindView(name, params, { items, groups = [] }) {
    const { types, parameters } = layoutOf(name, params);
    const rows = items ?? groups.flatMap((group) => group.rows);
    const drills = [...groups, ...rows].map(({ drill }) => drill).filter(Boolean);
    const groupKeys = parameters.includes('group') ? groups.map(({ key }) => key) : [];
    return [
      ...recordRequests(rows, types[0]),
      ...drills.flatMap((drill) => view(name, drillParams(name, params, drill))),
      ...groupKeys.flatMap((group) => view(name, { ...params, group })),
      ...(name === 'account' ? drills.map((party) => request('reconciliation', { ...params, party })) : []),
      ...(name === 'outstanding' ? groupKeys.flatMap((party) => view(name, { party })) : []),
    ];
  }

  /** Each form of a list or a report, alone and with each choice of each filter. */
  function everyForm(name, range) {
    const { filters, allDates } = layoutOf(name);
    const choices = filters.flatMap((filter) =>
      Object.keys(filter.choices ?? {}).map((choice) => ({ [filter.name]: choice })),
    );
    return variantsOf(name).flatMap((variant) =>
      [{}, ...choices].flatMap((choice) => view(name, { ...(!allDates && range), ...variant, ...choice })),
    );
  }

  function findings(range, { items }) {
    const records = (body) => recordRequests(body.items);
    return items
      .filter(({ count }) => count > 0)
      .flatMap(({ key }) => [
        request(`checks/${key}`, { ...range, page_size: 6 }),
        request(`checks/${key}`, range, records),
      ]);
  }

  const totalsOf = (name, params) => request(`reports/${name}`, { ...params, rows: 'none', page_size: 1 });

  return [
    { path: base },
    ...['sources', 'parties', 'trucks'].map((path) => request(path)),
    totalsOf('outstanding', { bucket: 'overdue' }),
    totalsOf('pending-challan'),
    totalsOf('unpaid-trips'),
    ...Object.values(presets).flatMap((range) => [
      request('dashboard', range),
      request('dashboard', comparedRange(range, today)),
      request('checks', range, (body) => findings(range, body)),
    ]),
    ...[presets.thisMonth, presets.lastMonth].flatMap((range) =>
      Object.keys(DECLARATIONS).flatMap((name) => everyForm(name, range)),
    ),
  ];
}

/** The request that the app starts with, which leads to all the others. */
export const firstRequest = (today) => ({
  path: '/companies',
  leadsTo: ({ items }) =>
    items.flatMap((company) =>
      companyRequests(`/companies/${company.id}`, presetRanges(today, company.fy_start_month), today),
    ),
});
