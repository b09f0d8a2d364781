// What the stand-in records. A request is `{ path, params }`, as a screen sends it but with no search, sort or
// page. It may have `leadsTo(body)`, which gives the requests that a tap on its reply makes.
import { DETAILED_TYPES } from '../common/books/records.js';
import { comparedRange } from '../common/comparison.js';
import { isAllowedRange, presetRanges } from '../common/ranges.js';
import { DECLARATIONS, drillParams, layoutOf, variantsOf } from '../common/reports/layout.js';
import { PLAIN_LISTS } from '../common/reports/lists.js';

const rowsOf = ({ items, groups = [] }) => items ?? groups.flatMap((group) => group.rows);

/** The requests of one company's screens. `base` is its path. */
function companyRequests(base, presets, today) {
  const request = (path, params, leadsTo) => ({ path: `${base}/${path}`, params, leadsTo });
  const months = [presets.thisMonth, presets.lastMonth];

  function records(rows, listedType) {
    return rows
      .map(({ id, type = listedType }) => ({ id, type }))
      .filter(({ id, type }) => id && DETAILED_TYPES.includes(type))
      .map(({ id, type }) => ({ path: `/${type}s/${id}`, leadsTo: behindRecord }));
  }

  function behindRecord({ bill, voucher, trips = [], payee_key: payeeKey, owner_key: ownerKey }) {
    const payee = payeeKey ?? ownerKey;
    return [
      ...records(bill ? [bill] : [], 'bill'),
      ...records(voucher ? [voucher] : [], 'voucher'),
      ...records(trips, 'trip'),
      ...(payee ? payeePage(payee) : []),
    ];
  }

  function payeePage(payee) {
    const path = `payees/${encodeURIComponent(payee)}`;
    const behindPage = ({ items, unlinked_range: unlinked }) => [
      ...records(items, 'voucher'),
      ...(unlinked && isAllowedRange(unlinked)
        ? view('vouchers', { ...unlinked, payee, has: 'no_trip' })
        : []),
    ];
    return months.flatMap((range) => [
      request(path, range, behindPage),
      request(`${path}/statement`, range),
      ...view('vouchers', { ...range, payee }),
      ...view('vouchers', { ...range, payee, has: 'diesel' }),
      ...view('diesel-recovery', { ...range, drill: payee }),
    ]);
  }

  /** What a debtor's page, a ledger and a finding about a party lead to. */
  function partyViews(party) {
    return [
      ...view('outstanding', { party }),
      ...view('destination', { ...presets.thisYear, party }),
      ...[presets.thisYear, ...months].flatMap((range) => [
        ...view('account', { ...range, drill: party }),
        request('reconciliation', { ...range, party }),
      ]),
    ];
  }

  /** A list or a report as it is shown, folded and printed. */
  function view(name, params) {
    const { path, parameters } = layoutOf(name, params);
    const shown = [request(path, params, (body) => behindView(name, params, body))];
    if (parameters.includes('group') && !params.group) shown.push(request(path, { ...params, rows: 'none' }));
    const printed = shown.map((each) => request(path, { ...each.params, format: 'print' }));
    const totals = PLAIN_LISTS.includes(name) ? [request(`${path}/totals`, params)] : [];
    return [...shown, ...printed, ...totals];
  }

  function behindView(name, params, body) {
    const { types, parameters } = layoutOf(name, params);
    const { groups = [] } = body;
    const rows = rowsOf(body);
    const drills = [...groups, ...rows].map(({ drill }) => drill).filter(Boolean);
    const groupKeys = parameters.includes('group') ? groups.map(({ key }) => key) : [];
    const payees = name === 'unpaid-trips' ? groupKeys : name === 'diesel-recovery' ? drills : [];
    return [
      ...records(rows, types[0]),
      ...drills.flatMap((drill) => view(name, drillParams(name, params, drill))),
      ...groupKeys.flatMap((group) => view(name, { ...params, group })),
      ...payees.flatMap(payeePage),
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
    return items
      .filter(({ count }) => count > 0)
      .map(({ key }) => request(`checks/${key}`, range, (body) => records(body.items)));
  }

  return [
    { path: base },
    request('sources'),
    request('parties', {}, ({ items }) =>
      items.flatMap(({ id }) => [request('parties', { party: id }), ...partyViews(id)]),
    ),
    request('trucks', {}, ({ items }) => items.map(({ id }) => request('trucks', { truck: id }))),
    ...Object.values(presets).flatMap((range) => [
      request('dashboard', range),
      request('dashboard', comparedRange(range, today)),
      request('checks', range, (body) => findings(range, body)),
    ]),
    ...months.flatMap((range) => Object.keys(DECLARATIONS).flatMap((name) => everyForm(name, range))),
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
