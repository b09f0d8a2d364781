// react-native-web sizes text in pixels, which ignore the browser's text size setting.
export const browserTextScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
