// A phone's own navigators keep a screen as it was while another is on top of it.
export const stackOptions = {};
export const screenLayout = undefined;
export const tabBackBehavior = 'firstRoute';
