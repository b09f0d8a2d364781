const channel = new BroadcastChannel('fleet-dashboard');

/** Messages to and from the app's other tabs in this browser. */
export const otherTabs = {
  tell: (message) => channel.postMessage(message),
  listen: (listener) => channel.addEventListener('message', ({ data }) => listener(data)),
};
