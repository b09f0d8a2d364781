import AsyncStorage from '@react-native-async-storage/async-storage';
import { COMPANIES_KEY, openCacheFor, readCached, writeCached } from '../replyCache';

const minute = (count) => new Date(Date.UTC(2027, 0, 6, 0, count)).toISOString();

beforeEach(async () => {
  await openCacheFor(null);
  await openCacheFor('first');
});

test('an entry is kept in the specified shape, and only for its user', async () => {
  writeCached('company/dashboard', { trip_count: 3 }, minute(0));
  await openCacheFor('first');
  expect(JSON.parse(await AsyncStorage.getItem('cache:first:company/dashboard'))).toEqual({
    key: 'company/dashboard',
    payload: { trip_count: 3 },
    fetched_at: '2027-01-06T00:00:00.000Z',
  });
  expect(readCached('company/dashboard').payload).toEqual({ trip_count: 3 });

  await openCacheFor('second');
  expect(readCached('company/dashboard')).toBeUndefined();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

const keyOf = (path) => `id/companies/id${path}`;

test('the oldest entries go first, also after a restart', async () => {
  const large = 'x'.repeat(190000);
  const [a, b, c, d] = ['/trips', '/bills', '/invoices', '/vouchers'].map(keyOf);
  [c, a, b].forEach((key, index) => writeCached(key, large, minute(index)));
  await openCacheFor('first');
  writeCached(d, large, minute(9));
  await openCacheFor('first');
  expect([a, b, c, d].filter(readCached)).toEqual([a, b, d]);
});

const FLOODS = {
  searches: (count) => keyOf(`/trips?from=2027-01-01&q=${count}`),
  records: (count) => `id/trips/${count}`,
  reports: (count) => keyOf(`/reports/account?drill=${count}`),
};

test('no number of searches, records or reports pushes out a dashboard, or overfills Android’s store', async () => {
  const kept = [
    COMPANIES_KEY,
    ...['', '/sources', '/dashboard?from=2027-01-01', '/reports/outstanding?page_size=1&rows=none'].map(
      keyOf,
    ),
  ];
  kept.forEach((key) => writeCached(key, {}, minute(0)));
  for (const keyFor of Object.values(FLOODS)) {
    for (let count = 1; count <= 200; count++) writeCached(keyFor(count), '₹'.repeat(20000), minute(count));
  }
  await openCacheFor('first');

  expect(kept.filter(readCached)).toEqual(kept);
  expect(Object.values(FLOODS).filter((keyFor) => readCached(keyFor(200)))).toHaveLength(3);
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(Buffer.byteLength(stored.join())).toBeLessThan(6000000);
});

test('the number of entries is bounded', async () => {
  for (let count = 0; count < 200; count++) writeCached(FLOODS.searches(count), {}, minute(count));
  await openCacheFor('first');
  expect(await AsyncStorage.getAllKeys()).toHaveLength(40);
  expect(readCached(FLOODS.searches(159))).toBeUndefined();
  expect(readCached(FLOODS.searches(160))).toBeDefined();
});

test('a write that fails leaves no outdated entry behind', async () => {
  writeCached('key', 'old', minute(0));
  await openCacheFor('first');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  writeCached('key', 'new', minute(1));
  expect(readCached('key').payload).toBe('new');
  await openCacheFor('first');
  expect(readCached('key')).toBeUndefined();
});
