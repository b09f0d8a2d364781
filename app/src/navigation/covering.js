// A phone's own navigators keep a covered screen as it was.
export const coveringOptions = {};
export const coveringLayout = undefined;
