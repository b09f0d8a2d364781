import { addMember, hasMembers } from '../services/accounts/memberships.js';
import { newPassword } from '../services/accounts/secrets.js';
import { addUser, findUser } from '../services/accounts/users.js';
import { refuseDemoAccount } from './accounts.js';
import { print } from './output.js';
import { askForText, isTerminal } from './terminal.js';

/** Gives the account's password if it had to be issued. */
async function makeOwner(trx, identifier, companies) {
  const password = (await findUser(trx, identifier)) ? undefined : newPassword();
  if (password) await addUser(trx, { identifier, name: 'Owner', password });
  for (const { id } of companies) await addMember(trx, { identifier, companyId: id, role: 'owner' });
  return password;
}

async function admitOwner(db, identifier, companies) {
  const password = await db.write((trx) => makeOwner(trx, identifier, companies));
  print(`Sign in as ${identifier.trim()}`);
  if (password) print(`Password: ${password}\nWrite it down: it is shown only this once.`);
}

function identifierProblem(identifier = '') {
  try {
    refuseDemoAccount(identifier);
  } catch {
    return 'Type your own email address, or a phone number of 10 to 15 digits.';
  }
}

/** Sees to it that somebody can sign in to the companies of followed folders. */
export async function settleOwners(db, companies, owner) {
  if (owner) return admitOwner(db, owner, companies);
  for (const company of companies) {
    if (await db.write((trx) => hasMembers(trx, company.id))) continue;
    if (isTerminal()) {
      const question = `Which email address or phone number will the owner of ${company.name} sign in with?`;
      await admitOwner(db, await askForText(question, identifierProblem), [company]);
    } else {
      print(
        `Nobody can sign in to ${company.name} yet. Start again with --owner and an email address or phone number.`,
      );
    }
  }
}
