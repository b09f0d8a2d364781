// A phone's back button and gesture are handled by the navigator.
export function useBackButton() {}
