import { todayIn } from '../../../common/dates.js';
import { EXPORT_FORMATS } from '../../../common/exports/formats.js';
import { retryWhileLocked } from '../db/snapshot.js';
import { ApiError } from '../errors.js';
import { requireSignIn } from '../http/bearer.js';
import { createDownloads } from '../http/downloads.js';
import { createQueues } from '../http/queues.js';
import { companyList, companyProfile } from '../schemas/accounts.js';
import { object, replies, text, uuid } from '../schemas/basics.js';
import { companyExists } from '../services/accounts/memberships.js';
import { getSupportContact } from '../services/accounts/support.js';
import { getCompanyProfile, listMemberCompanies } from '../services/companies.js';
import { companyRoutes, recordRoutes } from './books/index.js';
import { sourcesRoute } from './sources.js';

// A quarter of the connections, so that one user's slow reports leave room for everyone else.
const READS_AT_ONCE_PER_USER = 4;

const profileRoute = {
  path: '',
  summary: "A company's profile and the support contact",
  response: companyProfile,
  handle: ({ trx, companyId }) => getCompanyProfile(trx, companyId),
};

const notAMember = () => new ApiError('not_a_member', 'You are not a member of this company.');

function requireMembership(user, companyId) {
  if (!user.companyIds.includes(companyId)) throw notAMember();
}

function describe({ summary, params, query, response }) {
  const content = {
    'application/json': { schema: response },
    [EXPORT_FORMATS.csv.contentType]: { schema: text },
    [EXPORT_FORMATS.xlsx.contentType]: { schema: { ...text, format: 'binary' } },
  };
  return {
    summary,
    params: object({ id: uuid, ...params?.properties }),
    ...(query && { querystring: query }),
    response: replies(query?.properties.format?.enum.includes('csv') ? { content } : response),
  };
}

/**
 * Every route that serves business data. Those routes are plain descriptions that never see the
 * database: they get a read-only snapshot from here, where the token and the membership are checked.
 */
export async function scopedRoutes(app, { db, clock, timeZone }) {
  const enqueue = createQueues(READS_AT_ONCE_PER_USER);
  const inTurn = ({ user, abandoned }, attempt) =>
    retryWhileLocked(abandoned, () => enqueue(user.id, abandoned, attempt));
  const read = (request, work) => inTurn(request, () => db.read(work, request.abandoned));
  const readOneStatement = (request, work) =>
    inTurn(request, () => db.readOneStatement(work, request.abandoned));
  const sendExport = createDownloads({ read, clock, timeZone });

  requireSignIn(app, { db, clock });

  const listSchema = { summary: "The signed-in user's companies, by name", response: replies(companyList) };
  app.get('/companies', { schema: listSchema }, async (request) =>
    read(request, async (trx) => ({
      items: await listMemberCompanies(trx, request.user.id),
      time_zone: timeZone,
      support: await getSupportContact(trx),
    })),
  );

  for (const route of [profileRoute, sourcesRoute, ...companyRoutes]) {
    const options = { schema: describe(route) };
    app.get(`/companies/:id${route.path}`, options, async (request, reply) => {
      const { user, params, query } = request;
      const companyId = params.id.toLowerCase();
      requireMembership(user, companyId);
      const run = (trx) => route.handle({ trx, companyId, params, query, today: todayIn(timeZone, clock()) });

      if (route.isOneStatement?.(query)) {
        const page = await readOneStatement(request, run);
        // An empty page takes further statements to explain, and they must share its snapshot.
        if (page.items.length > 0) return page;
      }

      async function work(trx) {
        const answer = await run(trx);
        // A membership outlasts its company, which the desktop may insert again. Its records do not.
        if (!answer.has_records && !(await companyExists(trx, companyId))) throw notAMember();
        return answer;
      }
      const isExport = route.query?.properties.format && query.format in EXPORT_FORMATS;
      return isExport ? sendExport(request, reply, work) : read(request, work);
    });
  }

  for (const route of recordRoutes) {
    app.get(`/${route.table}/:id`, { schema: describe(route) }, async (request) => {
      const record = await readOneStatement(request, (trx) => route.find(trx, request.params.id));
      if (!record) throw new ApiError('not_found', 'This record does not exist. It may have been deleted.');
      requireMembership(request.user, record.company_id);
      return record;
    });
  }
}
