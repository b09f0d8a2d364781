import { createHash, randomBytes, randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

// Argon2id (the library's default) at 19 MiB and two passes.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };
// Without the characters that are mistaken for each other when read out or copied by hand.
const READABLE = 'abcdefghjkmnpqrstuvwxyz23456789';

export const newToken = () => randomBytes(32).toString('base64url');

export const digest = (text) => createHash('sha256').update(text).digest('hex');

export function newPassword() {
  const block = () => Array.from({ length: 4 }, () => READABLE[randomInt(READABLE.length)]).join('');
  return Array.from({ length: 4 }, block).join('-');
}

// Keyboards differ in how they compose accented and Indic letters.
const canonical = (password) => password.normalize('NFKC');

export const hashPassword = (password) => hash(canonical(password), COST);

export const passwordMatches = (storedHash, password) => verify(storedHash, canonical(password));
