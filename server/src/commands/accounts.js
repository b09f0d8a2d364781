import { buffer } from 'node:stream/consumers';
import { UUID_PATTERN } from '../schemas/basics.js';
import { DEMO_ACCOUNT, DEMO_COMPANIES } from '../seed/demo.js';
import { addMember, removeMember, ROLES } from '../services/accounts/memberships.js';
import { newPassword } from '../services/accounts/secrets.js';
import { setSupportContact } from '../services/accounts/support.js';
import {
  addUser,
  changePassword,
  listUsers,
  parseIdentifier,
  removeUser,
} from '../services/accounts/users.js';
import { listAllCompanies } from '../services/companies.js';
import { decodeText } from '../text.js';
import { inTransaction } from './database.js';
import { print, printTable } from './output.js';

const isDemo = (identifier) => parseIdentifier(identifier) === DEMO_ACCOUNT.identifier;

function parseCompanyId(text) {
  const id = text.trim().toLowerCase();
  if (UUID_PATTERN.test(id)) return id;
  throw new Error(`"${text}" is not a company id. "company list" shows them.`);
}

async function readPassword() {
  const password = decodeText(await buffer(process.stdin), 'The password').replace(/[\r\n]+$/, '');
  if (/[\r\n]/.test(password)) throw new Error('The password must be a single line.');
  return password;
}

// The demo's sign-in is public, so its name is reserved and its password never changes.
async function withPassword(settings, { identifier, passwordStdin }, save) {
  if (isDemo(identifier)) throw new Error(`${DEMO_ACCOUNT.identifier} is reserved for the demo account.`);
  const password = passwordStdin ? await readPassword() : newPassword();
  print(await inTransaction(settings, (trx) => save(trx, password)));
  if (!passwordStdin) print(`Password: ${password}`);
}

export function userAdd(settings, identifier, { name, passwordStdin }) {
  return withPassword(settings, { identifier, passwordStdin }, async (trx, password) => {
    const user = await addUser(trx, { identifier, name, password });
    return `Added ${user.identifier}. Link it to a company with "member add".`;
  });
}

export function userPassword(settings, identifier, { passwordStdin }) {
  return withPassword(settings, { identifier, passwordStdin }, async (trx, password) => {
    await changePassword(trx, identifier, password);
    return `${identifier} has a new password and is signed out everywhere.`;
  });
}

export async function userRemove(settings, identifier) {
  await inTransaction(settings, (trx) => removeUser(trx, identifier));
  print(`Removed ${identifier}.`);
}

export async function userList(settings) {
  const users = await inTransaction(settings, listUsers);
  const rows = users.map((user) => [user.identifier, user.display_name, user.companies ?? 'no company']);
  printTable(rows, 'There are no accounts. Issue one with "user add".');
}

export async function memberAdd(settings, identifier, id, options) {
  const companyId = parseCompanyId(id);
  const role = options.role.trim().toLowerCase();
  if (!ROLES.includes(role))
    throw new Error(`The role must be ${ROLES.join(' or ')}, not "${options.role}".`);
  if (isDemo(identifier) && !DEMO_COMPANIES.some((company) => company.id === companyId)) {
    throw new Error('The demo account can belong to demo companies only, because its password is public.');
  }
  const company = await inTransaction(settings, (trx) => addMember(trx, { identifier, companyId, role }));
  print(`${identifier} is in ${company.name} as ${role}.`);
}

export async function memberRemove(settings, identifier, id) {
  const companyId = parseCompanyId(id);
  await inTransaction(settings, (trx) => removeMember(trx, { identifier, companyId }));
  print(`${identifier} is no longer in that company.`);
}

export async function companyList(settings) {
  const companies = await inTransaction(settings, listAllCompanies);
  const rows = companies.map(({ id, name }) => [id, name]);
  printTable(rows, 'There are no companies. The desktop creates them.');
}

export async function supportSet(settings, contact) {
  await inTransaction(settings, (trx) => setSupportContact(trx, contact));
  print('The support contact is set.');
}
