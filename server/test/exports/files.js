import assert from 'node:assert/strict';
import * as XLSX from '@e965/xlsx';
import { addMember } from '../../src/services/accounts/memberships.js';
import { useOffice } from '../books/office.js';

const READER = { identifier: 'exports@example.com', password: 'a long test password' };

function rowsOf(sheet, options) {
  const rows = XLSX.utils.sheet_to_json(sheet, { header: 1, defval: '', ...options });
  return rows.map((cells) => cells.slice(0, cells.findLastIndex((cell) => cell !== '') + 1));
}

/** Each sheet's `rows` as Excel shows them, and their `values`. Another library reads them than the one that wrote them. */
export function readWorkbook(content) {
  const { SheetNames, Sheets } = XLSX.read(content, { cellNF: true });
  return SheetNames.map((name) => ({
    name,
    rows: rowsOf(Sheets[name], { raw: false }),
    values: rowsOf(Sheets[name]),
    cells: Sheets[name],
  }));
}

/** An office (books/office.js) that can also fetch a company's exports as files. */
export function useExportingOffice() {
  const office = useOffice();
  let token;

  office.download = async ({ id }, path, query) => {
    const { server } = office;
    if (!token) {
      await server.addUser(READER);
      ({ token } = await server.signIn(READER.identifier, READER.password));
    }
    await server.db.write((trx) =>
      addMember(trx, { identifier: READER.identifier, companyId: id, role: 'staff' }),
    );
    const response = await fetch(`${server.url}/companies/${id}${path}?${new URLSearchParams(query)}`, {
      headers: { authorization: `Bearer ${token}` },
    });
    const content = Buffer.from(await response.arrayBuffer());
    assert.equal(response.status, 200, `${path}: ${response.ok || content}`);
    return { headers: Object.fromEntries(response.headers), content };
  };

  office.workbook = async (company, path, query) =>
    readWorkbook((await office.download(company, path, { ...query, format: 'xlsx' })).content);

  return office;
}

/** A company's CSV as its lines of text. */
export async function csvLines(company, path, query) {
  const text = await company.get(path, { ...query, format: 'csv' });
  return text.slice(1).split('\r\n').slice(0, -1);
}
