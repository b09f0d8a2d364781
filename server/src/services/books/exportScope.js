import { layoutOf } from '../../../../common/reports/layout.js';

const LETTERHEAD = ['id', 'name', 'address', 'phone', 'email', 'gstin', 'pan'];

const NAMED_FILTERS = {
  party: { table: 'parties', column: 'name' },
  truck: { table: 'trucks', column: 'reg_no' },
};

async function readNames({ trx, companyId }, params) {
  const names = {};
  for (const [filter, { table, column }] of Object.entries(NAMED_FILTERS)) {
    if (!params[filter]) continue;
    const found = await trx
      .selectFrom(table)
      .select(column)
      .where('company_id', '=', companyId)
      .where('id', '=', params[filter])
      .executeTakeFirst();
    names[filter] = found?.[column];
  }
  return names;
}

function paramsOf({ layout, query }) {
  const searched = query.q?.trim() ? ['q', 'match'] : [];
  const given = [...searched, ...layout.parameters].filter((parameter) => query[parameter]);
  return Object.fromEntries(given.map((parameter) => [parameter, query[parameter].trim()]));
}

/**
 * What an export covers, with names in place of the request's ids and keys.
 * @returns {Promise<import('../../../../common/exports/heading.js').Scope>}
 */
export async function readScope(request, view) {
  const { trx, companyId, today } = request;
  const { name } = request.layout;
  const params = paramsOf(request);
  const scope = {
    name,
    params,
    company: await trx
      .selectFrom('companies')
      .select(LETTERHEAD)
      .where('id', '=', companyId)
      .executeTakeFirst(),
    as_of: today,
    names: await readNames(request, params),
    records_pans: (await view.recordsPans?.()) ?? false,
  };

  // The records behind a day's line are that day's, however long the range.
  if (params.drill && layoutOf(name).line.field === 'day') {
    return { ...scope, range: { from: params.drill, to: params.drill } };
  }
  return { ...scope, range: request.range, subject: await view.subject?.() };
}
