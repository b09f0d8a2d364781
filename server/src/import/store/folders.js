import path from 'node:path';

// The state of followed folders. `folder` is always a folder's absolute path.

/** The id of the company that a folder is bound to, or undefined before its first start. */
export async function findFolderCompany(trx, folder) {
  const binding = await trx
    .selectFrom('sources.folders')
    .select('company_id')
    .where('folder', '=', folder)
    .executeTakeFirst();
  return binding?.company_id;
}

const foldersOf = (trx, companyId) =>
  trx.selectFrom('sources.folders').select('folder').where('company_id', '=', companyId);

/** Clears the problems of some folders and of their files, or only the one that is listed under `name`. */
async function clearProblemsIn(trx, folders, name) {
  for (const table of ['sources.folders', 'sources.folder_files']) {
    await trx
      .updateTable(table)
      .set({ problem: null })
      .where('folder', 'in', folders)
      .$if(name !== undefined, (query) => query.where('name', '=', name))
      .execute();
  }
}

/** Clears the problem that the company's list of sources shows under a name. */
export function clearProblem(trx, companyId, name) {
  return clearProblemsIn(trx, foldersOf(trx, companyId), name);
}

/**
 * Binds a folder to a company, and forgets what was seen there for another. The problems of the company's
 * other folders go, since a folder that was moved would otherwise be missing for ever.
 */
export async function bindFolder(trx, folder, companyId) {
  await trx
    .deleteFrom('sources.folders')
    .where('folder', '=', folder)
    .where('company_id', '<>', companyId)
    .execute();
  await trx
    .insertInto('sources.folders')
    .values({ folder, name: path.basename(folder), company_id: companyId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await clearProblemsIn(trx, foldersOf(trx, companyId).where('folder', '<>', folder));
}

/** The files seen in a folder. `fingerprint` is of the last version imported, or null if none was. */
export function listFolderFiles(trx, folder) {
  return trx
    .selectFrom('sources.folder_files')
    .select(['name', 'fingerprint', 'problem'])
    .where('folder', '=', folder)
    .orderBy('name')
    .execute();
}

/** Whether a followed folder of the company had a file of this name when it was last looked at. */
export async function isInFolder(trx, companyId, name) {
  const file = await trx
    .selectFrom('sources.folder_files')
    .select('name')
    .where('folder', 'in', foldersOf(trx, companyId))
    .where('name', '=', name)
    .executeTakeFirst();
  return Boolean(file);
}

async function saveFileState(trx, folder, name, state) {
  await trx
    .insertInto('sources.folder_files')
    .values({ folder, name, ...state })
    .onConflict((conflict) => conflict.columns(['folder', 'name']).doUpdateSet(state))
    .execute();
}

export function markImported(trx, folder, name, fingerprint) {
  return saveFileState(trx, folder, name, { fingerprint, problem: null });
}

/** Says why a file's latest state is not in the figures. Null clears it. */
export function setFileProblem(trx, folder, name, problem) {
  return saveFileState(trx, folder, name, { problem });
}

/** Says why a folder's latest state is not in the figures. Null clears it. */
export async function setFolderProblem(trx, folder, problem) {
  await trx.updateTable('sources.folders').set({ problem }).where('folder', '=', folder).execute();
}

/** Forgets that a file was seen in any of the company's folders. */
export async function forgetFile(trx, companyId, name) {
  await trx
    .deleteFrom('sources.folder_files')
    .where('folder', 'in', foldersOf(trx, companyId))
    .where('name', '=', name)
    .execute();
}
