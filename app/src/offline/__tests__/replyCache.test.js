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

test('the oldest entries go first, also after a restart, but never the company list', async () => {
  const large = 'x'.repeat(400000);
  writeCached(COMPANIES_KEY, {}, minute(0));
  ['c', 'a', 'b'].forEach((key, index) => writeCached(key, large, minute(index + 1)));
  await openCacheFor('first');
  writeCached('d', large, minute(9));
  await openCacheFor('first');
  expect([COMPANIES_KEY, 'a', 'b', 'c', 'd'].filter(readCached)).toEqual([COMPANIES_KEY, 'a', 'b', 'd']);
});

test('the number of entries is bounded', async () => {
  for (let count = 0; count < 200; count++) writeCached(`search${count}`, {}, minute(count));
  await openCacheFor('first');
  expect(await AsyncStorage.getAllKeys()).toHaveLength(150);
  expect(readCached('search49')).toBeUndefined();
  expect(readCached('search50')).toBeDefined();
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
