import { firstRequest } from './standInRequests.js';

function addressOf({ path, params }) {
  const query = new URLSearchParams(params);
  query.sort();
  return `${path}?${query}`;
}

/** What a real `server` answers `account` for the stand-in's requests, with every page of each. */
export async function recordFixtures(server, account, today) {
  const login = await server.signIn(account.identifier, account.password);
  const replies = new Map();
  const waiting = [firstRequest(today)];

  while (waiting.length > 0) {
    const request = waiting.pop();
    const { path, params, leadsTo } = request;
    const address = addressOf(request);
    if (replies.has(address)) continue;

    const { status, body } = await server.get(address, login.token);
    if (status !== 200) throw new Error(`${address} answered ${status}: ${body.message}`);
    replies.set(address, { path, params, body });
    if (body.next_page) waiting.push({ ...request, params: { ...params, page: body.next_page } });
    if (leadsTo) waiting.push(...leadsTo(body));
  }
  return { login, replies: [...replies.values()] };
}
