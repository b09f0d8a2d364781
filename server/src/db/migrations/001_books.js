import { sql } from 'kysely';

const MONEY = 'numeric(16, 2) not null';
const MEASURE = 'numeric(15, 3) not null';
const RATE = 'numeric(14, 4) not null';
const DAY = (name) => `${name} date not null check (${name} between '0001-01-01' and '9999-12-31')`;
const OWNED = `id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies deferrable`;
// Orders the records of one day as they were entered. A sequence never makes a writer wait.
const ENTRY_NO = 'entry_no bigint generated always as identity';

// One NaN would turn every total that it touches into NaN.
const numbers = (...names) => `constraint amounts_are_numbers check (${names.join(' + ')} <> 'NaN')`;
const refers = (column, table, onDelete = '') =>
  `foreign key (company_id, ${column}) references ${table} (company_id, id) ${onDelete} deferrable`;
const unlinks = (column, table) => refers(column, table, `on delete set null (${column})`);
const derived = (name, type, value) => `${name} ${type} generated always as (${value}) stored`;
const groupKey = (column) => derived(`${column}_key`, 'uuid', `fleet_key(${column})`);
// Folded text holds no line break, so a search cannot match across two columns.
const searchText = (...columns) =>
  derived('search_text', 'text collate "C"', columns.map((c) => `fleet_fold(${c})`).join(" || E'\\n' || "));
const compactText = (name, column, dropped) =>
  derived(name, 'text collate "C"', `translate(fleet_fold(${column}), '${dropped}', '')`);
const routine = (signature, body) =>
  `create function ${signature} language plpgsql immutable strict parallel safe as $$ ${body} $$`;

// lower() follows the database's locale, so accented Latin, Greek and Cyrillic are mapped here.
const CASED = '[\u00c0-\u04ff\u1e00-\u1eff]';
const CAPITALS = Array.from({ length: 0x2000 }, (_, code) => String.fromCodePoint(code)).filter(
  (letter) => letter.match(CASED) && letter.toLowerCase() !== letter && letter.toLowerCase().length === 1,
);

const FUNCTIONS = [
  'create extension if not exists pg_trgm',
  routine(
    'fleet_tidy(value text) returns text',
    `begin return btrim(regexp_replace(value collate "C", '(?:\\s|\u00a0)+', ' ', 'g')); end`,
  ),
  routine(
    'fleet_fold(value text) returns text',
    `declare folded text := lower(public.fleet_tidy(value) collate "C");
     begin
       if octet_length(folded) = length(folded) then return folded; end if;
       if folded collate "C" !~ '${CASED}' then return folded; end if;
       return translate(folded, '${CAPITALS.join('')}', '${CAPITALS.map((c) => c.toLowerCase()).join('')}');
     end`,
  ),
  // A digest, so that text of any length fits an index and blank text still has a key.
  routine('fleet_key(value text) returns uuid', 'begin return md5(public.fleet_fold(value))::uuid; end'),
  // Each run of digits is led by its length, which puts S-9 before S-10. Blank text gives null.
  routine(
    'fleet_natural(value text) returns text',
    `declare
       rest text collate "C" := left(public.fleet_fold(value), 200);
       result text := '';
       digits text;
     begin
       loop
         digits := substring(rest from '[0-9]+');
         exit when digits is null;
         result := result || left(rest, strpos(rest, digits) - 1)
           || '0' || chr(48 + least(length(ltrim(digits, '0')), 78)) || ltrim(digits, '0');
         rest := substr(rest, strpos(rest, digits) + length(digits));
       end loop;
       return nullif(result || rest, '');
     end`,
  ),
];

const TABLES = {
  companies: `id uuid primary key default gen_random_uuid(),
    name text not null, gstin text, pan text,
    address text not null, phone text not null, email text not null,
    fy_start_month integer not null default 4 check (fy_start_month between 1 and 12)`,
  trucks: `${OWNED}, reg_no text not null, ${searchText('reg_no')},
    ${compactText('plate_text', 'reg_no', ' .-')}, unique (company_id, id)`,
  drivers: `${OWNED}, name text not null, unique (company_id, id)`,
  parties: `${OWNED}, name text not null, contact text, credit_days integer not null default 30,
    ${searchText('name')}, unique (company_id, id)`,
  bills: `${OWNED}, bill_no text not null, ${DAY('date')}, party_id uuid not null,
    quantity ${MEASURE}, rate ${RATE}, gross ${MONEY}, deductions ${MONEY}, net ${MONEY},
    ${ENTRY_NO}, ${searchText('bill_no')},
    ${numbers('quantity', 'rate', 'gross', 'deductions', 'net')},
    unique (company_id, id), ${refers('party_id', 'parties')}`,
  vouchers: `${OWNED}, voucher_no text not null, ${DAY('date')}, payee text not null,
    gross ${MONEY}, tds ${MONEY}, diesel_deduction ${MONEY}, net ${MONEY},
    mode text not null check (mode in ('cash', 'bank')),
    ${ENTRY_NO}, ${groupKey('payee')}, ${searchText('voucher_no', 'payee')},
    ${derived('excess', 'numeric', 'net - (gross - tds - diesel_deduction)')},
    ${numbers('gross', 'tds', 'diesel_deduction', 'net')}, unique (company_id, id)`,
  trips: `${OWNED}, ${DAY('date')}, truck_id uuid not null, driver_id uuid, party_id uuid not null,
    destination text not null, material text not null,
    gross_wt ${MEASURE}, tare_wt ${MEASURE}, net_wt ${MEASURE},
    challan_no text not null, slip_no text not null,
    rate ${RATE}, freight ${MONEY}, advance ${MONEY}, bill_id uuid, voucher_id uuid,
    ${ENTRY_NO}, ${groupKey('destination')},
    ${derived('slip_order', 'text collate "C"', 'fleet_natural(slip_no)')},
    ${searchText('destination', 'material', 'challan_no', 'slip_no')},
    ${numbers('gross_wt', 'tare_wt', 'net_wt', 'rate', 'freight', 'advance')},
    ${refers('truck_id', 'trucks')}, ${refers('driver_id', 'drivers')}, ${refers('party_id', 'parties')},
    ${unlinks('bill_id', 'bills')}, ${unlinks('voucher_id', 'vouchers')}`,
  fuel_entries: `${OWNED}, ${DAY('date')}, truck_id uuid not null, pump text not null,
    litres ${MEASURE}, amount ${MONEY}, mode text not null check (mode in ('cash', 'credit')),
    ${ENTRY_NO}, ${groupKey('pump')},
    ${numbers('litres', 'amount')}, ${refers('truck_id', 'trucks')}`,
  bill_trips: `bill_id uuid not null references bills on delete cascade deferrable,
    trip_id uuid not null references trips on delete cascade deferrable,
    quantity ${MEASURE}, rate ${RATE}, amount ${MONEY},
    ${numbers('quantity', 'rate', 'amount')}, primary key (bill_id, trip_id)`,
  invoices: `${OWNED}, invoice_no text not null, ${DAY('date')}, ${DAY('due_date')},
    party_id uuid not null, customer_name text not null, contact text,
    status text not null check (status in ('billed', 'non_billed')),
    taxable ${MONEY}, cgst ${MONEY}, sgst ${MONEY}, igst ${MONEY}, total ${MONEY}, paid ${MONEY},
    ${ENTRY_NO}, ${searchText('invoice_no', 'customer_name', "coalesce(contact, '')")},
    ${compactText('contact_text', 'contact', ' -()[]')},
    ${numbers('taxable', 'cgst', 'sgst', 'igst', 'total', 'paid')},
    unique (company_id, id), ${refers('party_id', 'parties')}`,
  invoice_lines: `invoice_id uuid not null references invoices on delete cascade deferrable,
    description text not null, hsn text, quantity ${MEASURE}, rate ${RATE}, amount ${MONEY},
    gst_rate ${RATE}, ${ENTRY_NO},
    ${numbers('quantity', 'rate', 'amount', 'gst_rate')}, primary key (invoice_id, entry_no)`,
  receipts: `${OWNED}, ${DAY('date')}, party_id uuid not null, invoice_id uuid,
    amount ${MONEY}, mode text not null check (mode in ('cash', 'bank')), ${ENTRY_NO},
    ${numbers('amount')}, ${refers('party_id', 'parties')}, ${unlinks('invoice_id', 'invoices')}`,
};

const BY_DATE = '(company_id, date, entry_no, id)';
const BY_TEXT = 'using gin (search_text gin_trgm_ops)';
const IN_CASH = "where mode = 'cash'";

// The included columns let totals be read from an index alone.
const INDEXES = {
  trips_by_date: `trips ${BY_DATE}`,
  trips_counted: 'trips (company_id, date)',
  trips_summed: 'trips (company_id, date) include (freight, net_wt, gross_wt, tare_wt)',
  trips_by_truck: 'trips (company_id, truck_id, date) include (net_wt, freight)',
  trips_by_driver: 'trips (company_id, driver_id, date)',
  trips_by_party: 'trips (company_id, party_id, date)',
  trips_by_destination: 'trips (company_id, destination_key, date) include (net_wt, freight, rate)',
  trips_by_slip: 'trips (company_id, slip_order, date, entry_no, id)',
  trips_by_bill: 'trips (bill_id)',
  trips_by_voucher: 'trips (company_id, voucher_id, truck_id)',
  trips_by_text: `trips ${BY_TEXT}`,
  trips_unbilled: `trips (company_id, party_id, date, entry_no, id) include (net_wt, freight)
    where bill_id is null`,
  fuel_by_date: 'fuel_entries (company_id, date) include (amount)',
  fuel_by_truck: 'fuel_entries (company_id, truck_id, pump_key, date) include (litres, amount, mode)',
  fuel_by_pump: 'fuel_entries (company_id, pump_key, date)',
  fuel_in_cash: `fuel_entries (company_id, date) include (amount, truck_id, pump_key) ${IN_CASH}`,
  bills_by_date: `bills ${BY_DATE} include (quantity, gross, deductions, net)`,
  bills_by_party: 'bills (company_id, party_id, date)',
  bills_by_text: `bills ${BY_TEXT}`,
  bill_trips_by_trip: 'bill_trips (trip_id)',
  invoices_by_date: `invoices ${BY_DATE}`,
  invoices_by_party: 'invoices (company_id, party_id, date) include (total, paid)',
  invoices_by_text: 'invoices using gin (search_text gin_trgm_ops, contact_text gin_trgm_ops)',
  invoices_unpaid: 'invoices (company_id, party_id, due_date) include (total, paid) where total > paid',
  vouchers_by_date: `vouchers ${BY_DATE} include (gross, tds, diesel_deduction, net, excess, mode)`,
  vouchers_by_payee: 'vouchers (company_id, payee_key, date)',
  vouchers_by_text: `vouchers ${BY_TEXT}`,
  vouchers_in_cash: `vouchers (company_id, date) include (net) ${IN_CASH}`,
  vouchers_not_adding_up: 'vouchers (company_id, date) where excess <> 0',
  receipts_by_party: 'receipts (company_id, party_id, date) include (amount)',
  receipts_by_invoice: 'receipts (invoice_id)',
  receipts_in_cash: `receipts (company_id, date) include (amount, party_id) ${IN_CASH}`,
};

export async function up(db) {
  const statements = [
    ...FUNCTIONS,
    ...Object.entries(TABLES).map(([name, columns]) => `create table ${name} (${columns})`),
    ...Object.entries(INDEXES).map(([name, target]) => `create index ${name} on ${target}`),
  ];
  for (const statement of statements) await sql.raw(statement).execute(db);
}
