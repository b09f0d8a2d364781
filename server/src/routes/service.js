import { object, replies, text } from '../schemas/basics.js';

const describe = (summary, reply) => ({ schema: { summary, security: [], response: replies(reply) } });

export async function serviceRoutes(app, { db }) {
  const health = describe('Whether the server can reach its database', object({ status: text }));
  app.get('/health', health, async () => {
    await db.ping();
    return { status: 'ok' };
  });

  const description = describe('This document', { type: 'object', additionalProperties: true });
  app.get('/openapi.json', description, async () => app.swagger());
}
