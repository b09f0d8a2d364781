import { ApiError } from '../errors.js';

/**
 * Answers 503 when a reply has not begun within `deadlineMs`, whatever it is waiting for, and gives
 * each request an `abandoned` signal that fires then or when its caller hangs up. Fastify's own
 * handlerTimeout would also cut off a download that is merely slow. Work that is known to take longer
 * calls `request.extendDeadline(milliseconds)`, which counts from that moment.
 */
export function enforceDeadline(app, deadlineMs) {
  app.decorateRequest('abandoned', null);
  app.decorateRequest('extendDeadline', null);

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
    let timer;
    request.extendDeadline = (milliseconds) => {
      clearTimeout(timer);
      timer = setTimeout(abort, milliseconds, 'The server is busy. Try again shortly.').unref();
    };
    request.extendDeadline(deadlineMs);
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
