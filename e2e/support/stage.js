import assert from 'node:assert/strict';
import { after, afterEach, before } from 'node:test';
import { startServer } from '../../server/test/support/server.js';
import { launchBrowser, launchProfile, WEB_DIR } from './browser.js';
import { newBooks } from './desktop.js';
import { catchPrinting } from './printing.js';
import { phoneOn } from './phone.js';

// Noon in India.
const NOW = '2027-01-06T06:30:00Z';

/**
 * One real server and browser for a test file. Every test also checks that the app threw nothing
 * and called no host but its own server.
 */
export function useStage({ webDir = WEB_DIR } = {}) {
  let browser;
  let users = 0;
  let contexts = [];
  let faults = [];

  async function prepare(context, now) {
    contexts.push(context);
    await context.clock.install({ time: new Date(now) });
    await context.addInitScript(catchPrinting);
    context.on('request', (request) => {
      if (/^http/.test(request.url()) && !request.url().startsWith(stage.server.url))
        faults.push(`Called ${request.url()}`);
    });
    context.on('weberror', (fault) => faults.push(fault.error().message));
  }

  const stage = {
    books: (name = 'Sahyadri Roadlines', details) => newBooks(stage.server, name, details),

    async account(...companies) {
      const account = { identifier: `user${++users}@example.com`, password: 'a long password' };
      await stage.server.addUser({ ...account, companies: companies.map(({ id }) => id) });
      return account;
    },

    async visit({ width = 390, height = 844, timezoneId = 'Asia/Kolkata', now = NOW, textSize } = {}) {
      const context = await browser.newContext({
        viewport: { width, height },
        timezoneId,
        // Each test would otherwise fetch the whole app a second time.
        serviceWorkers: 'block',
        permissions: ['clipboard-read', 'clipboard-write'],
      });
      await prepare(context, now);
      const page = await context.newPage();
      if (textSize)
        await (
          await context.newCDPSession(page)
        ).send('Page.setFontSizes', { fontSizes: { standard: textSize } });
      await page.goto(stage.server.url);
      return phoneOn(page);
    },

    /** Starts a browser with service workers, whose storage stays in `folder` when it is closed. */
    async startDevice(folder, { installed = false, offline = false, now = NOW } = {}) {
      const context = await launchProfile(folder, {
        installed,
        viewport: { width: 390, height: 844 },
        timezoneId: 'Asia/Kolkata',
        offline,
      });
      await prepare(context, now);
      const page = context.pages()[0] ?? (await context.waitForEvent('page'));
      await page.goto(stage.server.url);
      return phoneOn(page);
    },

    /** The app on its dashboard, signed in as a new member of `companies`. */
    async open(companies, options) {
      const account = await stage.account(...[companies].flat());
      const phone = await stage.visit(options);
      await phone.signIn(account);
      await phone.see(/Updated /);
      await phone.rest();
      return { ...phone, account };
    },
  };

  before(async () => {
    [stage.server, browser] = await Promise.all([startServer({ now: NOW, webDir }), launchBrowser()]);
  });

  afterEach(async () => {
    const found = faults;
    await Promise.all(contexts.map((context) => context.close()));
    contexts = [];
    faults = [];
    stage.server.setNow(NOW);
    assert.deepEqual(found, []);
  });

  after(() => Promise.all([browser.close(), stage.server.close()]));
  return stage;
}
