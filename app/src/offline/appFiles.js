// A phone build holds all its files from the start.
export function keepAppFiles() {}
export function restartApp() {}
