import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, beforeEach, test } from 'node:test';
import { WEB_DIR } from './support/browser.js';
import { eventually } from './support/phone.js';
import { keepBox, openTab, signInAndKeep } from './support/signIns.js';
import { useStage } from './support/stage.js';

const scratch = mkdtempSync(path.join(tmpdir(), 'fleet-installing-'));
const webDir = path.join(scratch, 'web');
cpSync(WEB_DIR, webDir, { recursive: true });
const stage = useStage({ webDir });

let profile;
beforeEach(() => {
  profile = mkdtempSync(path.join(scratch, 'profile-'));
});
after(() => rmSync(scratch, { recursive: true }));

const devtoolsOf = ({ page }) => page.context().newCDPSession(page);
const untilFilesAreHeld = ({ page }) => page.waitForFunction(() => navigator.serviceWorker.controller);

const heldFiles = ({ page }) =>
  page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });

async function accountWithTrip() {
  const books = await stage.books();
  await books.trip({ freight: 12500 });
  return stage.account(books);
}

/** Closes the browser with nothing but the service worker left to supply the app's files. */
async function closeBrowser(phone) {
  await untilFilesAreHeld(phone);
  await (await devtoolsOf(phone)).send('Network.clearBrowserCache');
  await phone.page.context().close();
}

test('Chromium reports the app as installable, and Organisation says how', async () => {
  const phone = await stage.startDevice(profile);
  await untilFilesAreHeld(phone);
  const devtools = await devtoolsOf(phone);
  assert.deepEqual((await devtools.send('Page.getAppManifest')).errors, []);
  assert.deepEqual(await devtools.send('Page.getInstallabilityErrors'), { installabilityErrors: [] });

  await phone.signIn(await accountWithTrip());
  await phone.tap('Organisation');
  await phone.see('Put this app on your home screen');
  await phone.see(/Install app/);
});

test('the service worker holds the app’s own files, and no reply of the API', async () => {
  const phone = await stage.startDevice(profile);
  await untilFilesAreHeld(phone);
  await phone.signIn(await accountWithTrip());
  await phone.seeTotals({ 'Trip income': '₹12,500' });

  const built = readdirSync(webDir, { recursive: true }).map((name) => `/${name.replaceAll(path.sep, '/')}`);
  const held = await heldFiles(phone);
  assert.deepEqual(
    held.filter((name) => !built.includes(name)),
    [],
  );
  assert.deepEqual(
    built.filter((name) => name.endsWith('.js') && !held.includes(name)),
    ['/service-worker.js'],
  );
  assert.equal((await phone.page.goto(`${stage.server.url}/health`)).fromServiceWorker(), false);
});

test('installed, it stays signed in and opens offline on its last figures, with their time', async () => {
  const first = await stage.startDevice(profile, { installed: true });
  await first.see('Email or phone number');
  assert.equal(await keepBox(first).count(), 0);
  await first.signIn(await accountWithTrip());
  await first.seeTotals({ 'Trip income': '₹12,500' });
  await first.tap('Transactions');
  await first.seeRows(/₹12,500/);
  await closeBrowser(first);

  const later = await stage.startDevice(profile, {
    installed: true,
    offline: true,
    now: '2027-01-06T12:00:00Z',
  });
  await later.seeTotals({ 'Trip income': '₹12,500' });
  await later.see(/^No connection — showing data from 12:0\d pm$/);
  await later.tap('Transactions');
  await later.page.reload();
  await later.seeRows(/₹12,500/);
  await later.tap('Organisation');
  await later.see('Change password');
  await later.seeNo('Put this app on your home screen');
});

test('in a tab, only a kept sign-in outlasts the browser', async () => {
  const account = await accountWithTrip();
  const first = await stage.startDevice(profile);
  await first.signIn(account);
  await first.see(/Updated /);
  await closeBrowser(first);

  const second = await stage.startDevice(profile);
  await signInAndKeep(second, account);
  await closeBrowser(second);

  const third = await stage.startDevice(profile, { offline: true });
  await third.seeTotals({ 'Trip income': '₹12,500' });
});

test('installing from a tab keeps that tab’s sign-in', async () => {
  const phone = await stage.open(await stage.books());
  await phone.page.evaluate(() => dispatchEvent(new Event('appinstalled')));
  await phone.page.waitForFunction(() => localStorage.tokens && sessionStorage.length === 0);
  await (await openTab(stage, phone)).see(/Updated /);
});

test('screens that could not be fetched can be tried again', async () => {
  const phone = await stage.open(await stage.books());
  await phone.page.route('**/CompanyGate-*.js', (route) => route.abort(), { times: 1 });
  await phone.page.reload();
  await phone.see('Could not load the app');
  await phone.tap('Retry');
  await phone.see(/Updated /);
});

const NEXT_RELEASE = /-f{8}[0-9a-f]{24}\.js$/;

/** Replaces the served app by one whose scripts all have new names, and whose tab is called Overview. */
function publishNextRelease() {
  const renamed = (text) => text.replace(/-[0-9a-f]{8}([0-9a-f]{24}\.js)/g, '-ffffffff$1');
  for (const name of readdirSync(webDir, { recursive: true })) {
    const file = path.join(webDir, name);
    if (/\.(br|gz)$/.test(name)) rmSync(file);
    if (!/\.(js|html)$/.test(name)) continue;
    const text = readFileSync(file, 'utf8').replace(/(tab\.dashboard['"]:['"])Dashboard/, '$1Overview');
    rmSync(file);
    writeFileSync(renamed(file), renamed(text));
  }
  execFileSync(process.execPath, [path.join(WEB_DIR, '../app/webBuild/finish.js'), webDir]);
}

test('a new release replaces the old one by itself and as a whole, but not under an open form', async () => {
  const phone = await stage.startDevice(profile);
  await signInAndKeep(phone, await accountWithTrip());
  await untilFilesAreHeld(phone);
  const typing = await openTab(stage, phone);
  await typing.tap('Organisation', 'Change password');
  const password = typing.page.getByLabel('Current password', { exact: true });
  await password.fill('half a pass');

  publishNextRelease();
  await phone.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await phone.see('Overview');
  await phone.seeTotals({ 'Trip income': '₹12,500' });
  const fetched = await phone.page.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name }) => name),
  );
  const isOldScript = (name) => name.endsWith('.js') && !NEXT_RELEASE.test(name);
  assert.deepEqual(fetched.filter(isOldScript), []);
  await eventually(async () => assert.deepEqual((await heldFiles(phone)).filter(isOldScript), []));

  assert.equal(await password.inputValue(), 'half a pass');
  await typing.tap('Close', 'Close without changing');
  await typing.see('Overview');
});
