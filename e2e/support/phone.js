import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { setTimeout as pause } from 'node:timers/promises';

const PATIENCE_MS = 15000;
const LONGER_THAN_A_REST_MS = 150;
// The app takes two quick taps on one spot as one.
const DOUBLE_TAP = { ms: 450, pixels: 40 };

/** Repeats `check` until it stops throwing. */
export async function eventually(check) {
  const deadline = Date.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await pause(40);
    }
  }
}

// Icons are private-use characters.
const tidy = (text) =>
  text
    .replace(/[\ue000-\uf8ff]/g, '')
    .replace(/\s+/g, ' ')
    .trim();

/** What a user can do and see in the app on `page`. Screens that are covered do not count. */
export function phoneOn(page) {
  page.setDefaultTimeout(PATIENCE_MS);
  const shown = (locator) =>
    locator.filter({ visible: true }).and(page.locator(':not([aria-hidden=true] *)'));
  const text = (words) => shown(page.getByText(words, { exact: true }));
  const control = (name) => {
    const roles = ['button', 'radio', 'tab'].map((role) => page.getByRole(role, { name, exact: true }));
    return roles.reduce((all, one) => all.or(one)).last();
  };
  const list = () => shown(page.getByTestId('figures-list'));

  // The list reuses its nodes, so their order on screen is not their order in the document.
  async function inScreenOrder(testId, within = { top: -Infinity, bottom: Infinity }) {
    const found = await shown(page.getByTestId(testId)).evaluateAll((nodes) =>
      nodes.map((node) => ({ ...node.getBoundingClientRect().toJSON(), words: node.innerText })),
    );
    return found
      .filter(({ top, bottom }) => top >= within.top && bottom <= within.bottom)
      .sort((one, other) => one.top - other.top)
      .map(({ words }) => tidy(words));
  }

  async function matchAll(testId, expected) {
    await eventually(async () => {
      const actual = await inScreenOrder(testId);
      assert.equal(actual.length, expected.length, actual.join('\n'));
      expected.forEach((pattern, index) => assert.match(actual[index], pattern));
    });
  }

  const open = new Set();
  let started = 0;
  page.on('request', (request) => {
    started++;
    open.add(request);
  });
  page.on('requestfinished', (request) => open.delete(request));
  page.on('requestfailed', (request) => open.delete(request));

  let lastTap = { x: 0, y: 0, at: 0 };
  async function press(locator) {
    const [x, y] = await locator.evaluate((node) => {
      node.scrollIntoViewIfNeeded();
      const box = node.getBoundingClientRect();
      return [box.x + box.width / 2, box.y + box.height / 2];
    });
    const isSameSpot = Math.hypot(x - lastTap.x, y - lastTap.y) <= DOUBLE_TAP.pixels;
    if (isSameSpot) await pause(Math.max(0, lastTap.at + DOUBLE_TAP.ms - Date.now()));
    await locator.click();
    lastTap = { x, y, at: Date.now() };
  }

  const phone = {
    page,
    text,
    control,
    shown,
    list,
    press,
    rows: () => inScreenOrder('row'),
    seeRows: (...patterns) => matchAll('row', patterns),
    seeGroups: (...patterns) => matchAll('group', patterns),
    seeTotalsLine: (words) =>
      eventually(async () => assert.deepEqual(await inScreenOrder('totals-line'), [words])),
    see: (words) => text(words).first().waitFor(),
    seeNo: (words) => text(words).first().waitFor({ state: 'hidden' }),
    settle: () => shown(page.getByRole('progressbar')).first().waitFor({ state: 'hidden' }),
    tapRow: (words) =>
      press(shown(page.getByTestId('row')).filter({ hasText: words }).first().getByRole('button').first()),
    search: (words) => page.getByRole('searchbox').fill(words),
    scrollTo: (top) => list().evaluate((node, value) => (node.scrollTop = value), top),
    storage: () => page.evaluate(() => JSON.stringify({ ...localStorage, ...sessionStorage })),

    /** Waits until the app has read ahead all that it will, so that the next request is a test's own doing. */
    rest: () =>
      eventually(async () => {
        const [wasIdle, before] = [open.size === 0, started];
        // The page's own timer comes after the app's, however busy the machine is.
        await page.evaluate((ms) => new Promise((resolve) => setTimeout(resolve, ms)), LONGER_THAN_A_REST_MS);
        assert.ok(wasIdle && started === before, 'The app is still making requests');
      }),

    async tap(...names) {
      for (const name of names) await press(control(name));
    },

    /** Taps the named controls, and gives the file that the browser then saves. */
    async download(...names) {
      const [file] = await Promise.all([page.waitForEvent('download'), phone.tap(...names)]);
      const bytes = await readFile(await file.path());
      return { fileName: file.suggestedFilename(), bytes, text: bytes.toString() };
    },

    /** The rows that are wholly in sight without scrolling. */
    async rowsInView() {
      const { y, height } = await list().boundingBox();
      return inScreenOrder('row', { top: y, bottom: y + height });
    },

    /** Scrolls down until the last row matches. */
    scrollToEnd: (pattern) =>
      eventually(async () => {
        await phone.scrollTo(1e7);
        assert.match((await phone.rows()).at(-1), pattern);
      }),

    async seeTotals(expected) {
      for (const [label, value] of Object.entries(expected)) {
        const figure = shown(page.getByTestId(`total:${label}`));
        await eventually(async () => assert.equal(tidy(await figure.innerText()), `${label} ${value}`));
      }
    },

    async signIn({ identifier, password }) {
      await page.getByLabel('Email or phone number').fill(identifier);
      await page.getByLabel('Password', { exact: true }).fill(password);
      await phone.tap('Sign in');
    },

    openReport: (title) => phone.tap('Reports', new RegExp(`^${title} `)),
    pickRange: (preset) => phone.tap(/^Date range, /, preset),
    seeRange: (range) => control(`Date range, ${range}`).waitFor(),
    switchTo: (company) => phone.tap(/, switch company$/, company),

    async enterDates(from, to) {
      await page.getByLabel('From', { exact: true }).fill(from);
      await page.getByLabel('To', { exact: true }).fill(to);
      await phone.tap('Show these dates');
    },

    /** Holds back requests that match until `release` is called. */
    async hold(pattern) {
      let release;
      const released = new Promise((resolve) => (release = resolve));
      await page.route(pattern, (route) => released.then(() => route.continue()));
      return release;
    },
  };
  return phone;
}
