// A phone applies the user's text size by itself.
export const browserTextScale = 1;
