import { saved } from './saved';

const PREFIX = 'cache:';

export const COMPANIES_KEY = '/companies';

// Each kind of reply has room of its own, so that searching or browsing never pushes out a dashboard.
// A key belongs to the first kind that it matches. Android's store holds 6 MB in all and 2 MB a row,
// and a character takes up to three bytes.
const KINDS = [
  { name: 'company list', keys: /^\/companies$/, maxEntries: 1, maxCharacters: 100000 },
  { name: 'profiles', keys: /\/companies\/[^/]+(\/sources)?$/, maxEntries: 100, maxCharacters: 100000 },
  {
    name: 'dashboards',
    keys: /\/(dashboard|checks)\?|[?&]page_size=1(&|$)/,
    maxEntries: 150,
    maxCharacters: 150000,
  },
  { name: 'searches', keys: /[?&]q=/, maxEntries: 40, maxCharacters: 300000 },
  { name: 'lists and reports', keys: /\/companies\//, maxEntries: 100, maxCharacters: 600000 },
  { name: 'records', keys: /./, maxEntries: 60, maxCharacters: 400000 },
];

const kindOf = (key) => KINDS.find(({ keys }) => keys.test(key));

// A copy in memory, oldest first, lets a screen draw its cached reply on its first frame.
let entries = new Map();
let ownPrefix = null;

const measured = (entry) => ({ entry, kind: kindOf(entry.key), size: JSON.stringify(entry).length });

function drop(key) {
  entries.delete(key);
  saved.remove(ownPrefix + key);
}

function evictOldest(kind) {
  const kept = [...entries.values()].filter((item) => item.kind === kind);
  let characters = kept.reduce((sum, { size }) => sum + size, 0);
  while (characters > kind.maxCharacters || kept.length > kind.maxEntries) {
    const oldest = kept.shift();
    drop(oldest.entry.key);
    characters -= oldest.size;
  }
}

/** Loads this user's entries and deletes all others, damaged ones too. With no user, it deletes all. */
export async function openCacheFor(userId) {
  const loaded = new Map();
  const prefix = userId ? `${PREFIX}${userId}:` : null;
  entries = loaded;
  ownPrefix = prefix;

  const found = [];
  for (const name of (await saved.keys()).filter((key) => key.startsWith(PREFIX))) {
    const entry = prefix && name.startsWith(prefix) && (await saved.read(name));
    if (entry && name === prefix + entry.key && Date.parse(entry.fetched_at)) found.push(entry);
    else await saved.remove(name);
  }
  found.sort((a, b) => Date.parse(a.fetched_at) - Date.parse(b.fetched_at));
  found.forEach((entry) => loaded.set(entry.key, measured(entry)));
}

export const readCached = (key) => entries.get(key)?.entry;

export function writeCached(key, payload, fetchedAt) {
  const item = measured({ key, payload, fetched_at: fetchedAt });
  if (item.size > item.kind.maxCharacters) return drop(key);
  // Deleting it first moves the key to the newest end.
  entries.delete(key);
  entries.set(key, item);
  evictOldest(item.kind);
  saved.write(ownPrefix + key, item.entry);
}

export function dropCached(isUnwanted) {
  [...entries.keys()].filter(isUnwanted).forEach(drop);
}
