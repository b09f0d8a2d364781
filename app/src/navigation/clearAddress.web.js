export function clearAddress() {
  window.history.replaceState(null, '', '/');
}
