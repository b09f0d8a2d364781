// Makes Expo's web export, in the folder given, installable and quick to fetch.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';

const folder = process.argv[2];

async function filesMatching(pattern) {
  const names = await readdir(folder, { recursive: true });
  return names.filter((name) => pattern.test(name)).map((name) => name.replaceAll(path.sep, '/'));
}

/** Lets the fonts arrive beside the script, which would otherwise have to run before asking for them. */
async function preloadFonts() {
  const page = path.join(folder, 'index.html');
  const links = (await filesMatching(/\.woff2$/)).map(
    (name) => `<link rel="preload" href="/${name}" as="font" type="font/woff2" crossorigin />`,
  );
  await writeFile(page, (await readFile(page, 'utf8')).replace('</head>', `${links.join('')}</head>`));
}

/** The worker holds these files of one release, all or none, and leaves every other request alone. */
async function writeServiceWorker() {
  const { warnings } = await generateSW({
    swDest: path.join(folder, 'service-worker.js'),
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,woff2,png,ico,webmanifest}'],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\.\w+$/,
    navigateFallback: '/index.html',
    navigateFallbackAllowlist: [/^\/(\?|$)/, /^\/app([/?]|$)/],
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
await writeServiceWorker();
await Promise.all((await filesMatching(/\.(js|ico)$/)).map(precompress));
