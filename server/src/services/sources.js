import { sql } from 'kysely';

/**
 * A company's imported files by name, and the followed files that could not be imported. A folder's
 * problem is given on each of its files, or under the folder's own name if none is listed.
 */
export async function listSources(trx, companyId) {
  const { rows } = await sql`
    with imported as (
      select name, saved_at, imported_at, records from sources.files
      where company_id = ${companyId} and not has_left
    ), followed as (
      select folder, file.name, coalesce(folders.problem, file.problem) as problem
      from sources.folder_files file join sources.folders using (folder)
      where company_id = ${companyId}
        and (file.problem is not null or file.name in (select name from imported))
    ), problems as (
      select name, problem from followed
      union all
      select name, problem from sources.folders
      where company_id = ${companyId} and problem is not null and folder not in (select folder from followed)
    )
    select name, saved_at, imported_at, coalesce(records, 0) as records, problem
    from imported full join (select name, min(problem) as problem from problems group by name) named using (name)
    order by fleet_fold(name) collate "C", name collate "C"`.execute(trx);
  return rows.map((row) => ({
    ...row,
    saved_at: row.saved_at?.toISOString() ?? null,
    imported_at: row.imported_at?.toISOString() ?? null,
  }));
}
