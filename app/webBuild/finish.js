// Makes Expo's web export, in the folder given, installable and quick to fetch.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';

const folder = process.argv[2];
const page = path.join(folder, 'index.html');
const HELD_PAGE = 'held.html';

async function filesMatching(pattern) {
  const names = await readdir(folder, { recursive: true });
  return names.filter((name) => pattern.test(name)).map((name) => name.replaceAll(path.sep, '/'));
}

/** Lets the fonts arrive beside the script, which would otherwise have to run before asking for them. */
async function preloadFonts() {
  const links = (await filesMatching(/\.woff2$/)).map(
    (name) => `<link rel="preload" href="/${name}" as="font" type="font/woff2" crossorigin />`,
  );
  await writeFile(page, (await readFile(page, 'utf8')).replace('</head>', `${links.join('')}</head>`));
}

/** The page that the service worker serves. With every file at hand, it loads the signed-in screens at once. */
async function writeHeldPage() {
  const [signedInScreens] = await filesMatching(/\/CompanyGate-\w+\.js$/);
  if (!signedInScreens) throw new Error('The export has no script of its own for the signed-in screens.');
  const script = `<script src="/${signedInScreens}" defer></script>`;
  const html = (await readFile(page, 'utf8')).replace(/<script src="[^"]*\/index-/, `${script}$&`);
  await writeFile(path.join(folder, HELD_PAGE), html);
}

/** The worker holds these files of one release, all or none, and leaves every other request alone. */
async function writeServiceWorker() {
  const { warnings } = await generateSW({
    swDest: path.join(folder, 'service-worker.js'),
    globDirectory: folder,
    globPatterns: [HELD_PAGE, '**/*.{js,woff2,png,ico,webmanifest}'],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\.\w+$/,
    navigateFallback: `/${HELD_PAGE}`,
    navigateFallbackAllowlist: [/^\/(index\.html)?(\?|$)/, /^\/app([/?]|$)/],
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  // A file that is left out, as a large one would be, breaks opening offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

/** Browsers take brotli over HTTPS, and gzip on plain HTTP. */
async function precompress(name) {
  const file = path.join(folder, name);
  const content = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
}

await preloadFonts();
await writeHeldPage();
await writeServiceWorker();
await Promise.all((await filesMatching(/\.(js|ico)$/)).map(precompress));
