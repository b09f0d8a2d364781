import { DEMO_ACCOUNT, DEMO_COMPANIES } from '../../src/seed/demo.js';

export const DEMO_TRIP_COUNTS = [900, 400, 0];

/** How many trips `server` shows for each demo company. */
export async function demoTripCounts(server) {
  const { token } = await server.signIn(DEMO_ACCOUNT.identifier, DEMO_ACCOUNT.password);
  const year = new Date().getUTCFullYear();
  const range = `from=${year - 2}-02-01&to=${year + 1}-01-31`;
  const replies = DEMO_COMPANIES.map(({ id }) => server.get(`/companies/${id}/dashboard?${range}`, token));
  return (await Promise.all(replies)).map(({ body }) => body.trip_count);
}
