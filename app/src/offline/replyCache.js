import { saved } from './saved';

// Android's store holds 6 MB in all and 2 MB a row, and a character takes up to three bytes.
const MAX_CHARACTERS = 1500000;
const MAX_ENTRY_CHARACTERS = 500000;
const MAX_ENTRIES = 150;
const PREFIX = 'cache:';

// The app cannot open without the company list, so that entry is never evicted.
export const COMPANIES_KEY = '/companies';

// A copy in memory, oldest first, lets a screen draw its cached figures on its first frame.
let entries = new Map();
let ownPrefix = null;

const sized = (entry) => ({ entry, size: JSON.stringify(entry).length });

function drop(key) {
  entries.delete(key);
  saved.remove(ownPrefix + key);
}

function evictOldest() {
  let characters = [...entries.values()].reduce((sum, { size }) => sum + size, 0);
  for (const [key, { size }] of entries) {
    if (characters <= MAX_CHARACTERS && entries.size <= MAX_ENTRIES) return;
    if (key === COMPANIES_KEY) continue;
    drop(key);
    characters -= size;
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
  found.forEach((entry) => loaded.set(entry.key, sized(entry)));
}

export const readCached = (key) => entries.get(key)?.entry;

export function writeCached(key, payload, fetchedAt) {
  const item = sized({ key, payload, fetched_at: fetchedAt });
  // The old entry goes first, so a write that fails leaves nothing outdated behind.
  drop(key);
  if (item.size > MAX_ENTRY_CHARACTERS) return;
  entries.set(key, item);
  evictOldest();
  saved.write(ownPrefix + key, item.entry);
}

export function dropCached(isUnwanted) {
  [...entries.keys()].filter(isUnwanted).forEach(drop);
}
