import { MAX_PAGE_SIZE } from '../common/limits.js';
import { firstRequest } from './standInRequests.js';

function addressOf(path, params) {
  const query = new URLSearchParams(params);
  query.sort();
  return `${path}?${query}`;
}

/** What a real `server` answers `account` for the stand-in's requests, each in one page. */
export async function recordFixtures(server, account, today) {
  const login = await server.signIn(account.identifier, account.password);

  async function get(address) {
    const { status, body } = await server.get(address, login.token);
    if (status !== 200) throw new Error(`${address} answered ${status}: ${body.message}`);
    return body;
  }

  const replies = new Map();
  const requests = [firstRequest(today)];
  // The loop also reaches the requests that it adds.
  for (const { path, params, leadsTo } of requests) {
    const address = addressOf(path, params);
    if (replies.has(address)) continue;

    let body = await get(address);
    if (body.next_page) body = await get(addressOf(path, { ...params, page_size: MAX_PAGE_SIZE }));
    replies.set(address, { path, params, body });
    if (leadsTo) requests.push(...leadsTo(body));
  }
  return { login, replies: [...replies.values()] };
}
