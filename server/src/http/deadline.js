import { ApiError } from '../errors.js';

/**
 * Answers 503 when a reply has not begun within `deadlineMs`, whatever it is waiting for, and gives
 * each request an `abandoned` signal that fires then or when its caller hangs up. Fastify's own
 * handlerTimeout would also cut off a download that is merely slow.
 */
export function enforceDeadline(app, deadlineMs) {
  app.decorateRequest('abandoned', null);

  app.decorateRequest('unlessAbandoned', function (work) {
    return new Promise((resolve, reject) => {
      work.then(resolve, reject);
      this.abandoned.throwIfAborted();
      this.abandoned.addEventListener('abort', () => reject(this.abandoned.reason));
    });
  });

  app.addHook('onRequest', async (request, reply) => {
    const controller = new AbortController();
    const abort = (message) => controller.abort(new ApiError('unavailable', message));
    const timer = setTimeout(abort, deadlineMs, 'The server is busy. Try again shortly.');
    reply.raw.once('close', () => {
      clearTimeout(timer);
      if (!reply.raw.writableFinished) abort('The caller hung up.');
    });
    request.abandoned = controller.signal;
  });

  app.addHook('onRoute', (route) => {
    const { handler } = route;
    route.handler = (request, reply) => request.unlessAbandoned(handler(request, reply));
  });
}
