import { identify, sessionExpired } from '../services/accounts/tokens.js';

export function bearerToken(request) {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization)?.[1];
  if (!token) throw sessionExpired();
  return token;
}

/** Gives each of `app`'s requests its `user`, and refuses one that has none before reading anything else. */
export function requireSignIn(app, { db, clock }) {
  app.decorateRequest('user', null);
  app.addHook('onRequest', async (request) => {
    const token = bearerToken(request);
    request.user = await request.unlessAbandoned(db.autocommitFixed((trx) => identify(trx, token, clock())));
  });
}
