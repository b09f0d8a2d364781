import assert from 'node:assert/strict';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, before, it } from 'node:test';
import { brotliCompressSync } from 'node:zlib';
import { createFolder } from './support/command.js';
import { startServer } from './support/server.js';

const DIGEST = '0123456789abcdef0123456789abcdef';
const SCRIPT = `/_expo/static/js/web/index-${DIGEST}.js`;
const FONT = `/assets/node_modules/@expo-google-fonts/inter/Inter_400Regular.${DIGEST}.ttf`;
const CHUNK = `/_expo/static/js/web/Chart-${DIGEST}.js`;
const FILES = {
  '/favicon.ico': 'an icon',
  '/index.html': '<!doctype html><title>Fleet</title>',
  [SCRIPT]: 'void 0;'.repeat(1000),
  [FONT]: 'font',
  [CHUNK]: 'as written',
  [`${CHUNK}.br`]: brotliCompressSync('compressed by the build'),
  '/service-worker.js': 'void 0;',
  '/service-worker.js.br': brotliCompressSync('void 0;'),
  '/manifest.webmanifest': '{}',
  '/.hidden': 'private',
  '/../outside.txt': 'private',
};

let server, scratch;
before(async () => {
  scratch = await createFolder();
  const webDir = path.join(scratch.folder, '.installed', 'web');
  for (const [name, content] of Object.entries(FILES)) {
    await mkdir(path.dirname(path.join(webDir, name)), { recursive: true });
    await writeFile(path.join(webDir, name), content);
  }
  server = await startServer({ webDir });
});
after(async () => {
  await server.close();
  await scratch.remove();
});

it('serves the page fresh, under a policy that allows no other host and works on plain HTTP', async () => {
  const { status, headers, body } = await server.get('/');
  assert.deepEqual([status, body, headers['cache-control']], [200, FILES['/index.html'], 'no-cache']);
  assert.match(headers['content-security-policy'], /^default-src 'self';/);
  assert.doesNotMatch(headers['content-security-policy'], /http|\*|upgrade-insecure/);
});

it("serves the page at every screen's address", async () => {
  for (const address of ['/app', '/app/', '/app/some-company/reports/diesel?by=pump']) {
    const { status, headers, body } = await server.get(address);
    assert.deepEqual([status, body, headers['cache-control']], [200, FILES['/index.html'], 'no-cache']);
  }
});

it('lets hashed files be cached for good, and compresses scripts', async () => {
  for (const name of [SCRIPT, FONT]) {
    const { headers, body } = await server.get(name);
    assert.deepEqual([body, headers['cache-control']], [FILES[name], 'public, max-age=31536000, immutable']);
  }
  const { headers } = await server.request(SCRIPT, { headers: { 'accept-encoding': 'gzip' } });
  assert.equal(headers['content-encoding'], 'gzip');
});

it('lets the icon be cached for a day', async () => {
  const { headers } = await server.request('/favicon.ico');
  assert.equal(headers['cache-control'], 'public, max-age=86400');
});

it('sends the copy that the build compressed, to a browser that takes it', async () => {
  const fetchWith = (encoding) => server.request(CHUNK, { headers: { 'accept-encoding': encoding } });
  const { headers, body } = await fetchWith('gzip, br');
  assert.deepEqual(
    [body, headers['content-encoding'], headers['cache-control']],
    ['compressed by the build', 'br', 'public, max-age=31536000, immutable'],
  );
  assert.match(headers['content-type'], /javascript/);
  assert.equal((await fetchWith('identity')).body, 'as written');
});

it('serves the service worker and the manifest fresh, so that a new release is noticed', async () => {
  for (const name of ['/service-worker.js', '/manifest.webmanifest']) {
    const { status, headers } = await server.request(name, { headers: { 'accept-encoding': 'br' } });
    assert.deepEqual([status, headers['cache-control']], [200, 'no-cache']);
  }
});

it('serves nothing else, and never answers 403', async () => {
  for (const name of ['/missing.js', '/.hidden', '/assets/', '/..%2foutside.txt', '/%00', '/companies/x/y']) {
    const { status, body } = await server.get(name);
    assert.ok([400, 404].includes(status), `${name} answered ${status}`);
    assert.deepEqual(Object.keys(body), ['code', 'message']);
  }
});

it('lets a page on another port call the API with a bearer token, and without cookies', async () => {
  const origin = 'http://localhost:8081';
  const { status, headers } = await server.request('/companies', {
    method: 'OPTIONS',
    headers: {
      origin,
      'access-control-request-method': 'GET',
      'access-control-request-headers': 'authorization',
    },
  });
  assert.deepEqual([status, headers['access-control-allow-headers']], [204, 'authorization, content-type']);
  assert.equal(headers['access-control-allow-credentials'], undefined);
  const refusal = await server.request('/companies', { headers: { origin } });
  assert.deepEqual([refusal.status, refusal.headers['access-control-allow-origin']], [401, '*']);
});

it('does not let a page of another origin say where a login comes from', async () => {
  const { headers } = await server.request('/auth/login', {
    method: 'OPTIONS',
    headers: {
      origin: 'https://elsewhere.example',
      'access-control-request-method': 'POST',
      'access-control-request-headers': 'content-type,x-forwarded-for',
    },
  });
  assert.equal(headers['access-control-allow-headers'], 'authorization, content-type');
});
