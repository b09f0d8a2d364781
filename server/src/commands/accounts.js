import { buffer } from 'node:stream/consumers';
import { isUuid } from '../../../common/books/ids.js';
import { DEMO_ACCOUNT, isDemoCompany } from '../seed/demo.js';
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
import { requireCompany } from '../services/companies.js';
import { decodeText } from '../text.js';
import { inTransaction } from './database.js';
import { print, printTable } from './output.js';

const isDemo = (identifier) => parseIdentifier(identifier) === DEMO_ACCOUNT.identifier;

async function readPassword() {
  const password = decodeText(await buffer(process.stdin), 'The password').replace(/[\r\n]+$/, '');
  if (/[\r\n]/.test(password)) throw new Error('The password must be a single line.');
  return password;
}

/** The demo's sign-in is public, so its name is reserved and its password never changes. */
export function refuseDemoAccount(identifier) {
  if (isDemo(identifier)) throw new Error(`${DEMO_ACCOUNT.identifier} is reserved for the demo account.`);
}

async function withPassword(settings, { identifier, passwordStdin }, save) {
  refuseDemoAccount(identifier);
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

export async function memberAdd(settings, identifier, idOrName, options) {
  const role = options.role.trim().toLowerCase();
  if (!ROLES.includes(role)) {
    throw new Error(`The role must be ${ROLES.join(' or ')}, not "${options.role}".`);
  }
  const { name } = await inTransaction(settings, async (trx) => {
    const company = await requireCompany(trx, idOrName);
    if (isDemo(identifier) && !isDemoCompany(company.id)) {
      throw new Error('The demo account can belong to demo companies only, because its password is public.');
    }
    await addMember(trx, { identifier, companyId: company.id, role });
    return company;
  });
  print(`${identifier} is in ${name} as ${role}.`);
}

export async function memberRemove(settings, identifier, idOrName) {
  await inTransaction(settings, async (trx) => {
    // A membership outlasts its company, so an id need not be of one that exists.
    const companyId = isUuid(idOrName) ? idOrName : (await requireCompany(trx, idOrName)).id;
    await removeMember(trx, { identifier, companyId });
  });
  print(`${identifier} is no longer in that company.`);
}

export async function supportSet(settings, contact) {
  await inTransaction(settings, (trx) => setSupportContact(trx, contact));
  print('The support contact is set.');
}
