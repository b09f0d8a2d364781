import path from 'node:path';
import { companyOfFolder, locateFolder } from '../import/follow/binding.js';
import { Follower } from '../import/follow/follower.js';
import { describeFailure, print, printProblem } from './output.js';
import { printOutcome, printReading } from './summary.js';

/** Gives `{ folder, company }` for each of the folders that `serve` was given. */
export async function bindFolders(db, givenFolders) {
  const locations = await Promise.all(givenFolders.map(locateFolder));
  return db.write(async (trx) => {
    const bindings = [];
    for (const location of locations) {
      const company = await companyOfFolder(trx, location);
      const earlier = bindings.find((binding) => binding.company.id === company.id);
      if (earlier?.folder === location.folder) continue;
      // A source is known by its name alone, so each folder's Trips.xlsx would replace the other's.
      if (earlier) {
        throw new Error(
          `${earlier.folder} and ${location.folder} both belong to ${company.name}. Put their files in one folder.`,
        );
      }
      bindings.push({ folder: location.folder, company });
    }
    return bindings;
  });
}

/** A folder's follower, which prints what it does. */
export function createFollower(db, { folder, company }, signal) {
  let lastFailure;
  const report = {
    saved({ put, left }, outcome) {
      lastFailure = undefined;
      put.forEach(printReading);
      for (const name of left) print(`${name} has left the folder.`);
      printOutcome(outcome);
      print('');
    },
    refused(name, error) {
      printProblem(
        `Not in the figures of ${company.name}: ${path.join(folder, name)}\n${describeFailure(error)}\n`,
      );
    },
    failed(error) {
      const failure = describeFailure(error);
      if (failure !== lastFailure) printProblem(`Cannot follow ${folder} for now: ${failure}`);
      lastFailure = failure;
    },
  };
  return new Follower(db, { folder, companyId: company.id, signal, report });
}
