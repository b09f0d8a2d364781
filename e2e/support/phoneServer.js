// The real server behind the app's Jest tests. It tells its parent where it is, and ends with it.
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { recordFixtures } from '../../scripts/recordFixtures.js';
import { startServer } from '../../server/test/support/server.js';
import { invoice104, newBooks, TODAY, voucher212 } from './desktop.js';

const server = await startServer();
const books = await newBooks(server, 'Sahyadri Roadlines');
const other = await newBooks(server, 'Tapi Carriers');
await other.trip({ freight: 7500 });
await voucher212(books);
await books.fuel();
await books.receipt({ amount: 5000 });
await invoice104(books, { due_date: '2026-12-27' });
const bill = await books.bill();
await books.billTrip(bill, await books.trip({ bill_id: bill.id }));
await server.setSupport({ email: 'help@example.com', phone: '020 5550 0199' });

const account = { identifier: 'accounts@example.com', password: 'a long password' };
await server.addUser({ ...account, companies: [books.id, other.id] });

const folder = mkdtempSync(path.join(tmpdir(), 'fleet-fixtures-'));
const fixtures = path.join(folder, 'fixtures.json');
writeFileSync(fixtures, JSON.stringify(await recordFixtures(server, account, TODAY)));

process.send({ url: server.url, account, fixtures });
process.once('disconnect', () => {
  rmSync(folder, { recursive: true });
  server.close();
});
