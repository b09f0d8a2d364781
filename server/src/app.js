import { maxHeaderSize } from 'node:http';
import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import { enforceDeadline } from './http/deadline.js';
import { sendFailure, sendNotFound } from './http/failures.js';
import { AJV_OPTIONS, guardParameters } from './http/validation.js';
import { SECURITY_HEADERS, serveWebBuild } from './http/web.js';
import { description, version } from './release.js';
import { authRoutes } from './routes/auth.js';
import { scopedRoutes } from './routes/scoped.js';
import { serviceRoutes } from './routes/service.js';

// Just inside the 15 seconds after which the app gives up and reports being offline.
const DEADLINE_MS = 13_000;
const STALLED_CONNECTION_MS = 60_000;
const MAX_BODY_BYTES = 8192;

const OPENAPI = {
  openapi: '3.0.3',
  info: { title: 'Transport Fleet Dashboard', description, version },
  components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
  security: [{ bearer: [] }],
};

// A page of JSON is compressed in one call, which costs a fraction of a stream. Brotli's quality 4 would
// take half as long again, to save a fortieth.
export const COMPRESSION = {
  globalDecompression: false,
  encodings: ['br', 'gzip'],
  syncThreshold: 65536,
  brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } },
};

// Neither headers nor the query string, which hold tokens and what people search for.
const logRequest = ({ method, url, ip }) => ({ method, path: url.split('?')[0], ip });

async function api(app, { deadlineMs, ...context }) {
  enforceDeadline(app, deadlineMs);
  app.addHook('onRequest', async (request, reply) => void reply.header('cache-control', 'no-store'));
  app.addHook('preValidation', guardParameters);
  for (const routes of [serviceRoutes, authRoutes, scopedRoutes]) await app.register(routes, context);
}

/** The API, and the web build in `webDir` if one is given. `log` is pino's options, or false. */
export async function buildApp({
  db,
  timeZone,
  trustProxy,
  webDir,
  log = false,
  clock = () => new Date(),
  deadlineMs = DEADLINE_MS,
}) {
  const app = Fastify({
    logger: log && { ...log, serializers: { req: logRequest } },
    trustProxy,
    ajv: AJV_OPTIONS,
    bodyLimit: MAX_BODY_BYTES,
    connectionTimeout: STALLED_CONNECTION_MS,
    requestTimeout: STALLED_CONNECTION_MS,
    // Lets the route's schema refuse a long path parameter, by name.
    routerOptions: { maxParamLength: maxHeaderSize },
    frameworkErrors: sendFailure,
    return503OnClosing: false,
  });
  app.setErrorHandler(sendFailure);
  app.setNotFoundHandler(sendNotFound);

  await app.register(helmet, SECURITY_HEADERS);
  // Any origin: callers prove themselves with a bearer token, which a browser never adds by itself.
  await app.register(cors, {
    methods: ['GET', 'POST'],
    // Not X-Forwarded-For: a page open on the server's machine could choose the address that throttling sees.
    allowedHeaders: ['authorization', 'content-type'],
    exposedHeaders: ['content-disposition', 'retry-after'],
    maxAge: 7200,
  });
  await app.register(compress, COMPRESSION);
  await app.register(swagger, { openapi: OPENAPI });
  await app.register(api, { db, clock, timeZone, deadlineMs });
  if (webDir) await app.register(serveWebBuild, { webDir });
  return app;
}
