import { promisify } from 'node:util';
import { constants, gunzip, gzip } from 'node:zlib';
import { sql } from 'kysely';
import { forgetFile, markImported } from './folders.js';
import { inBatches } from './lists.js';

const compress = promisify(gzip);
const decompress = promisify(gunzip);

/** A number that rises by one with each import or removal, by any process. */
export async function readRevision(trx, companyId) {
  const company = await trx
    .selectFrom('sources.companies')
    .select('revision')
    .where('company_id', '=', companyId)
    .executeTakeFirst();
  return company?.revision ?? 0;
}

/**
 * Raises the revision, and makes the company's other imports wait for this transaction.
 * It gives false if the revision is no longer `revision`.
 */
export async function advanceRevision(trx, companyId, revision) {
  const { rows } = await sql`
    insert into sources.companies (company_id, revision, layouts) values (${companyId}, ${revision + 1}, '{}')
    on conflict (company_id) do update set revision = excluded.revision where companies.revision = ${revision}
    returning revision`.execute(trx);
  return rows.length > 0;
}

/** @returns {Promise<import('../read/types.js').Answers>} What the reader needs for the source `name`. */
export async function rememberedAnswers(trx, companyId, name) {
  const { rows } = await sql`
    select (select answers from sources.files where company_id = ${companyId} and name = ${name}) as source,
      coalesce((select layouts from sources.companies where company_id = ${companyId}), '{}') as layouts
  `.execute(trx);
  return rows[0];
}

/** A company's sources without their sheets, and those that have left a followed folder. */
export async function readSources(trx, companyId) {
  const files = await trx
    .selectFrom('sources.files')
    .select(['name', 'saved_at', 'has_left', 'keep', 'dropped_ids', 'kept_ids'])
    .where('company_id', '=', companyId)
    .orderBy('name')
    .execute();
  return files.map((file) => ({
    name: file.name,
    savedAt: file.saved_at,
    hasLeft: file.has_left,
    isNew: false,
    keep: file.keep,
    dropped: new Set(file.dropped_ids),
    kept: new Set(file.kept_ids),
  }));
}

/** A source's sheets as they were last imported. */
export async function readSheets(db, companyId, name) {
  const batches = await db.autocommit((trx) =>
    trx
      .selectFrom('sources.row_batches')
      .select(['sheet', 'kind', 'gzipped_json'])
      .where('company_id', '=', companyId)
      .where('name', '=', name)
      .orderBy('batch_no')
      .execute(),
  );
  const sheets = [];
  for (const { sheet, kind, gzipped_json } of batches) {
    if (sheets.at(-1)?.name !== sheet) sheets.push({ name: sheet, kind, rows: [] });
    sheets.at(-1).rows.push(...JSON.parse(await decompress(gzipped_json)));
  }
  return sheets;
}

/** A source's rows as `replaceSource` stores them. This takes a while, so it is done before the transaction. */
export async function packSheets(sheets) {
  const batches = [];
  for (const { name, kind, rows } of sheets) {
    for await (const batch of inBatches(rows)) {
      const packed = await compress(JSON.stringify(batch), { level: constants.Z_BEST_SPEED });
      batches.push({ batch_no: batches.length, sheet: name, kind, gzipped_json: packed });
    }
  }
  return batches;
}

export async function deleteSource(trx, companyId, name) {
  await trx
    .deleteFrom('sources.files')
    .where('company_id', '=', companyId)
    .where('name', '=', name)
    .execute();
}

/** Takes out a source but keeps its answers, since a share that is not mounted looks like an empty folder. */
export async function markLeft(trx, companyId, name) {
  const ofFile = (query) => query.where('company_id', '=', companyId).where('name', '=', name);
  await ofFile(trx.updateTable('sources.files').set({ has_left: true })).execute();
  await ofFile(trx.deleteFrom('sources.row_batches')).execute();
  await forgetFile(trx, companyId, name);
}

/** Stores a file that was read, with its answers, in place of any source of its name. */
export async function replaceSource(trx, companyId, { name, savedAt, answers, seen }, batches) {
  const file = { company_id: companyId, name };
  await deleteSource(trx, companyId, name);
  await trx
    .insertInto('sources.files')
    .values({ ...file, saved_at: savedAt, answers: JSON.stringify(answers.source) })
    .execute();
  for (const batch of batches) {
    await trx
      .insertInto('sources.row_batches')
      .values({ ...file, ...batch })
      .execute();
  }
  await sql`
    update sources.companies set layouts = layouts || ${JSON.stringify(answers.layouts)}::text::jsonb
    where company_id = ${companyId}`.execute(trx);
  if (seen) await markImported(trx, seen.folder, name, seen.fingerprint);
}

/** Stores what any import can change about a source: its count of records, and which rows were replaced. */
export async function updateSource(trx, companyId, { name, keep, dropped, kept }, records) {
  await trx
    .updateTable('sources.files')
    .set({ records, keep, dropped_ids: [...dropped], kept_ids: [...kept] })
    .where('company_id', '=', companyId)
    .where('name', '=', name)
    .execute();
}
