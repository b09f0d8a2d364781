// Cuts the bundled fonts down for the web. The browser's own fonts draw every other character,
// as they do the Indian scripts, which these fonts never had.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const output = new URL('../assets/webFonts/', import.meta.url);

function between(first, last) {
  const codes = Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
  return String.fromCodePoint(...codes);
}

const LATIN = between(0x20, 0x7e) + between(0xa0, 0xff);
const ROMANISED_INDIAN = 'ĀāĒēĪīŌōŪūŚśṢṣṬṭḌḍṆṇṄṅṚṛṂṃṀṁḤḥḶḷ';
const SIGNS = '₹€–—‘’“”•…‹›−≈≤≥←↑→↓▲▼✓';
const TEXT = LATIN + ROMANISED_INDIAN + SIGNS;
const ICONS = between(0xe000, 0xf8ff);

const FONTS = {
  regular: ['@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf', TEXT],
  strong: ['@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf', TEXT],
  display: ['@expo-google-fonts/space-grotesk/700Bold/SpaceGrotesk_700Bold.ttf', TEXT],
  icons: ['@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Feather.ttf', ICONS],
};

// What a browser applies by itself, and the digits of equal width that amounts are set in.
const FEATURES = ['calt', 'ccmp', 'kern', 'liga', 'locl', 'mark', 'mkmk', 'tnum'];
const LICENCE_NAME_IDS = [13, 14];

await mkdir(output, { recursive: true });
for (const [name, [file, characters]] of Object.entries(FONTS)) {
  const subset = await subsetFont(await readFile(require.resolve(file)), characters, {
    targetFormat: 'woff2',
    keepFeatures: FEATURES,
    preserveNameIds: LICENCE_NAME_IDS,
    noHinting: true,
  });
  await writeFile(new URL(`${name}.woff2`, output), subset);
}
