const TRY_AGAIN_MS = 1000;

export const restartApp = () => location.reload();

/** A search is in the address, and so outlasts a restart. An open sheet or a form does not. */
function hasUnfinishedWork() {
  const fields = [...document.querySelectorAll('input:not([role=searchbox])')];
  return document.querySelector('[aria-modal=true]') !== null || fields.some(({ value }) => value);
}

function restartWhenIdle() {
  if (hasUnfinishedWork()) setTimeout(restartWhenIdle, TRY_AGAIN_MS);
  else restartApp();
}

// Without a connection these fail, and the next opening tries again.
const ignore = () => {};

/** Has the service worker hold the app's files, and moves to a new release once it holds all of that. */
export function keepAppFiles() {
  const { serviceWorker } = navigator;
  // Browsers have service workers only on HTTPS and localhost.
  if (__DEV__ || !serviceWorker) return;

  let { controller } = serviceWorker;
  serviceWorker.addEventListener('controllerchange', () => {
    if (controller) restartWhenIdle();
    controller = serviceWorker.controller;
  });
  serviceWorker.register('/service-worker.js').catch(ignore);

  // An installed app is seldom closed, so it also looks for a release whenever it comes back into view.
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) serviceWorker.ready.then((registration) => registration.update()).catch(ignore);
  });
}
