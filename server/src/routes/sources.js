import { nullable, object, text } from '../schemas/basics.js';
import { listSources } from '../services/sources.js';

const time = nullable({ ...text, format: 'date-time' });

const source = object({
  name: text,
  saved_at: time,
  imported_at: time,
  records: { type: 'integer' },
  problem: nullable(text),
});

/** Served under /companies/:id, to that company's members. */
export const sourcesRoute = {
  path: '/sources',
  summary: 'The files that the books come from, and why any is not in the figures',
  response: object({ items: { type: 'array', items: source } }),
  handle: async ({ trx, companyId }) => ({ items: await listSources(trx, companyId) }),
};
