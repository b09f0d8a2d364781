-- Text that looks the same is the same. common/text.js has these rules in JavaScript.
-- Every class of characters is listed, because PostgreSQL's own follow the database's locale.

create or replace function fleet_fold(value text) returns text
language plpgsql immutable strict parallel safe as $$
declare
  folded text collate "C" := value;
begin
  -- Plain ASCII with single spaces, which nearly all text is.
  if folded !~ '[^ -~]|  ' then
    return lower(btrim(folded));
  end if;

  -- Normalising would take an acute accent and a double prime apart, and people type them as quotes.
  folded := lower(normalize(translate(folded, E'\u00b4\u2033', '''"'), nfkd));
  folded := regexp_replace(folded, '[\t-\r\u0085\u1680\u2028\u2029\u2800]', ' ', 'g');

  -- Control characters, and those that Unicode says to draw as nothing.
  folded := regexp_replace(
    folded,
    '[\u0001-\u001f\u007f-\u009f\u00ad\u034f\u061c\u115f-\u1160\u17b4-\u17b5\u180b-\u180f\u200b-\u200f\u202a-\u202e'
    '\u2060-\u206f\u3164\ufe00-\ufe0f\ufeff\uffa0\ufff0-\ufff8'
    '\U0001bca0-\U0001bca3\U0001d173-\U0001d17a\U000e0000-\U000e0fff]',
    '', 'g');

  folded := regexp_replace(folded, '[\u02b9\u02bb\u02bc\u2018-\u201b\u2032]', '''', 'g');
  folded := regexp_replace(folded, '[\u02ba\u201c-\u201f]', '"', 'g');
  folded := regexp_replace(folded, '[\u2010-\u2015\u2043\u2212]', '-', 'g');

  -- The digits of Indian scripts. Urdu's are escaped, since they would turn the line around.
  folded := translate(
    folded,
    E'\u0660\u0661\u0662\u0663\u0664\u0665\u0666\u0667\u0668\u0669'
    '\u06f0\u06f1\u06f2\u06f3\u06f4\u06f5\u06f6\u06f7\u06f8\u06f9'
    '०१२३४५६७८९০১২৩৪৫৬৭৮৯੦੧੨੩੪੫੬੭੮੯૦૧૨૩૪૫૬૭૮૯'
    '୦୧୨୩୪୫୬୭୮୯௦௧௨௩௪௫௬௭௮௯౦౧౨౩౪౫౬౭౮౯೦೧೨೩೪೫೬೭೮೯'
    '൦൧൨൩൪൫൬൭൮൯᱐᱑᱒᱓᱔᱕᱖᱗᱘᱙꯰꯱꯲꯳꯴꯵꯶꯷꯸꯹',
    repeat('0123456789', 13));

  -- The capitals of Latin, Greek and Cyrillic that lower() leaves alone.
  if folded ~ '[\u00c0-\u04ff\u1e00-\u1eff]' then
    folded := translate(
      folded,
      'ÆÐØÞĐĦŁŊŒŦƁƂƄƆƇƉƊƋƎƏƐƑƓƔƖƗƘƜƝƟƢƤƦƧƩƬƮƱƲƳƵƷƸƼǤǶǷȜȠȢȤȺȻȽȾɁɃɄɅɆɈɊɌɎͰͲͶͿΑΒ'
      'ΓΔΕΖΗΘΙΚΛΜΝΞΟΠΡΣΤΥΦΧΨΩϏϘϚϜϞϠϢϤϦϨϪϬϮϷϺϽϾϿЂЄЅІЈЉЊЋЏАБВГДЕЖЗИКЛМНОПРСТУФХ'
      'ЦЧШЩЪЫЬЭЮЯѠѢѤѦѨѪѬѮѰѲѴѸѺѼѾҀҊҌҎҐҒҔҖҘҚҜҞҠҢҤҦҨҪҬҮҰҲҴҶҸҺҼҾӀӃӅӇӉӋӍӔӘӠӨӶӺӼӾẞỺ'
      'ỼỾ',
      'æðøþđħłŋœŧɓƃƅɔƈɖɗƌǝəɛƒɠɣɩɨƙɯɲɵƣƥʀƨʃƭʈʊʋƴƶʒƹƽǥƕƿȝƞȣȥⱥȼƚⱦɂƀʉʌɇɉɋɍɏͱͳͷϳαβ'
      'γδεζηθικλμνξοπρστυφχψωϗϙϛϝϟϡϣϥϧϩϫϭϯϸϻͻͼͽђєѕіјљњћџабвгдежзиклмнопрстуфх'
      'цчшщъыьэюяѡѣѥѧѩѫѭѯѱѳѵѹѻѽѿҁҋҍҏґғҕҗҙқҝҟҡңҥҧҩҫҭүұҳҵҷҹһҽҿӏӄӆӈӊӌӎӕәӡөӷӻӽӿßỻ'
      'ỽỿ');
  end if;

  return btrim(regexp_replace(normalize(folded, nfc), ' {2,}', ' ', 'g'));
end
$$;

-- Folded text without its spaces and punctuation.
create function fleet_compact(value text) returns text
language plpgsql immutable strict parallel safe as $$
begin
  if value collate "C" !~ '[^A-Za-z0-9 ./-]' then
    return lower(translate(value, ' ./-', '') collate "C");
  end if;
  return regexp_replace(
    public.fleet_fold(value) collate "C",
    '[ -/:-@[-`{-\u00bf\u00d7\u00f7\u060c\u061b\u061f\u06d4\u0964\u0965\u0970'
    '\u2000-\u2bff\u2e00-\u2e7f\u3001-\u3020]',
    '', 'g');
end
$$;

-- Text as a label shows it: as it was spelt, with single spaces, and empty if nothing of it can be seen.
create or replace function fleet_tidy(value text) returns text
language plpgsql immutable strict parallel safe as $$
begin
  if public.fleet_fold(value) = '' then
    return '';
  end if;
  return btrim(regexp_replace(
    value collate "C", '[\t-\r \u0085\u00a0\u1680\u2000-\u200a\u2028\u2029\u202f\u205f\u3000]+', ' ', 'g'));
end
$$;

-- Writing a column again makes PostgreSQL work out what is generated from it. Plain ASCII folds as it did.

update trucks set reg_no = reg_no where reg_no ~ '[^ -~]';

update parties set name = name where name ~ '[^ -~]';

update bills set bill_no = bill_no where bill_no ~ '[^ -~]';

update fuel_entries set pump = pump where pump ~ '[^ -~]';

update vouchers set voucher_no = voucher_no, payee = payee where concat(voucher_no, payee) ~ '[^ -~]';

update invoices set invoice_no = invoice_no, customer_name = customer_name, contact = contact
where concat(invoice_no, customer_name, contact) ~ '[^ -~]';

update trips set destination = destination, material = material, challan_no = challan_no, slip_no = slip_no
where concat(destination, material, challan_no, slip_no) ~ '[^ -~]';

-- These come back below, with the columns that let totals and the books check read an index alone.
drop index trips_by_date, trips_by_truck, trips_by_voucher, trips_summed;

-- compact_text holds the searched columns. A document's are each between line breaks, its own numbers first.
-- Whatever is in search_text is in it too, so one trigram index serves exact and loose searches.

drop index trips_by_text, bills_by_text, invoices_by_text, vouchers_by_text;

alter table trucks
  add column compact_text text collate "C" generated always as (fleet_compact(reg_no)) stored;

alter table parties
  add column compact_text text collate "C" generated always as (fleet_compact(name)) stored;

alter table bills
  add column compact_text text collate "C" generated always as (
    E'\n' || fleet_compact(bill_no) || E'\n'
  ) stored;

alter table invoices
  add column compact_text text collate "C" generated always as (
    E'\n' || fleet_compact(invoice_no) || E'\n'
      || fleet_compact(customer_name) || E'\n'
      || fleet_compact(coalesce(contact, '')) || E'\n'
  ) stored;

alter table vouchers
  add column payee_pan text,
  add column compact_text text collate "C" generated always as (
    E'\n' || fleet_compact(voucher_no) || E'\n'
      || fleet_compact(payee) || E'\n'
  ) stored;

alter table trips
  add column owner text,
  add column hire numeric(16, 2) constraint hire_is_a_number check (hire <> 'NaN'),
  -- The same key as a payee of that name has. A blank owner names nobody.
  add column owner_key uuid generated always as (nullif(fleet_key(owner), md5('')::uuid)) stored,
  add column compact_text text collate "C" generated always as (
    E'\n' || fleet_compact(challan_no) || E'\n'
      || fleet_compact(slip_no) || E'\n'
      || fleet_compact(destination) || E'\n'
      || fleet_compact(material) || E'\n'
  ) stored;

create index trips_by_date on trips (company_id, date, entry_no, id) include (bill_id);
create index trips_by_truck on trips (company_id, truck_id, date, net_wt) include (freight);
create index trips_by_voucher on trips (company_id, voucher_id, truck_id, owner_key) include (date);
create index trips_summed on trips (company_id, date) include (freight, net_wt, gross_wt, tare_wt, advance);

create index trips_by_text on trips using gin (compact_text gin_trgm_ops);
create index bills_by_text on bills using gin (compact_text gin_trgm_ops);
create index invoices_by_text on invoices using gin (compact_text gin_trgm_ops);
create index vouchers_by_text on vouchers using gin (compact_text gin_trgm_ops);

-- A search for an amount.
create index trips_by_freight on trips (freight);
create index bills_by_gross on bills (gross);
create index bills_by_net on bills (net);
create index invoices_by_total on invoices (total);
create index vouchers_by_gross on vouchers (gross);
create index vouchers_by_net on vouchers (net);

-- The newest receipt, and receipts with odd dates.
create index receipts_by_date on receipts (company_id, date);

-- An owner's spellings, and a payee's latest PAN.
create index trips_by_owner on trips (company_id, owner_key, date) where owner_key is not null;
create index vouchers_with_pan on vouchers (company_id, payee_key, date, entry_no) where payee_pan is not null;

-- Searches are planned from the statistics of the new columns. New tables are left without any:
-- known to be empty, they would be scanned for every foreign key that a first large load checks.
do $$
begin
  if exists (select from trips) then
    analyze trips;
  end if;
  if exists (select from bills) then
    analyze bills;
  end if;
  if exists (select from invoices) then
    analyze invoices;
  end if;
  if exists (select from vouchers) then
    analyze vouchers;
  end if;
end
$$;
