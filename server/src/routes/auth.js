import { bearerToken, requireSignIn } from '../http/bearer.js';
import { networkOf } from '../http/network.js';
import { createQueues } from '../http/queues.js';
import { loginRequest, passwordRequest, refreshRequest, signInReply } from '../schemas/accounts.js';
import { replies } from '../schemas/basics.js';
import { logIn } from '../services/accounts/login.js';
import { changeOwnPassword } from '../services/accounts/ownPassword.js';
import { endSignIn, renewSignIn, sessionExpired } from '../services/accounts/tokens.js';

// Hashing is slow on purpose, so one network must not be able to take every thread.
const LOGINS_AT_ONCE_PER_NETWORK = 2;

async function logoutRoute(app, { db }) {
  // Clients label an empty body in many ways, and none of them may keep a sign-in alive.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, async () => undefined);

  const schema = {
    summary: 'End the sign-in that the bearer token belongs to, even if that token has expired',
    response: replies({ type: 'null', description: 'Signed out' }, 204),
  };
  app.post('/auth/logout', { schema }, async (request, reply) => {
    await db.autocommit((connection) => endSignIn(connection, bearerToken(request)));
    reply.code(204);
  });
}

async function passwordRoute(app, { db, clock, enqueue }) {
  requireSignIn(app, { db, clock });
  const schema = {
    summary: "Change the signed-in user's password, and end their other sign-ins",
    body: passwordRequest,
    response: replies({ type: 'null', description: 'Changed' }, 204),
  };
  app.post('/auth/password', { schema }, async ({ user, body, ip, abandoned }, reply) => {
    const change = {
      caller: user,
      currentPassword: body.current_password,
      newPassword: body.new_password,
      network: networkOf(ip),
    };
    await enqueue(change.network, abandoned, () => changeOwnPassword(db, change, clock()));
    reply.code(204);
  });
}

export async function authRoutes(app, { db, clock }) {
  const enqueue = createQueues(LOGINS_AT_ONCE_PER_NETWORK);
  const describe = (summary, body) => ({
    schema: { summary, security: [], body, response: replies(signInReply) },
  });

  app.post('/auth/login', describe('Sign in', loginRequest), async ({ body, ip, abandoned }) => {
    const network = networkOf(ip);
    return enqueue(network, abandoned, () => logIn(db, { ...body, network }, clock()));
  });

  const refreshOptions = describe('Swap a refresh token for new tokens', refreshRequest);
  app.post('/auth/refresh', refreshOptions, async ({ body }) => {
    const signIn = await db.quickWrite((trx) => renewSignIn(trx, body.refresh_token, clock()));
    // Refused only after the commit, which may have ended a sign-in.
    if (!signIn) throw sessionExpired();
    return signIn;
  });

  await app.register(logoutRoute, { db });
  await app.register(passwordRoute, { db, clock, enqueue });
}
