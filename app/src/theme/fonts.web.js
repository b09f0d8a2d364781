import Feather from '@expo/vector-icons/Feather';

// The build makes these files with webBuild/subsetFonts.js.
export const fontFiles = {
  Inter_400Regular: require('../../assets/webFonts/regular.woff2'),
  Inter_600SemiBold: require('../../assets/webFonts/strong.woff2'),
  SpaceGrotesk_700Bold: require('../../assets/webFonts/display.woff2'),
  // With its family loaded, the icon set does not fetch its own larger file.
  [Feather.getFontFamily()]: require('../../assets/webFonts/icons.woff2'),
};

// Characters outside the subset would otherwise be drawn in a serif.
export const fontFamily = (name) => `${name}, sans-serif`;
