import { sql } from 'kysely';

export async function up(db) {
  await sql`
    create schema accounts;
    revoke all on schema accounts from public;

    create table accounts.users (
      id uuid primary key default gen_random_uuid(),
      identifier text not null unique,
      display_name text not null,
      password_hash text not null
    );

    create table accounts.memberships (
      user_id uuid not null references accounts.users on delete cascade,
      company_id uuid not null references public.companies on delete cascade deferrable,
      role text not null check (role in ('owner', 'staff')),
      primary key (user_id, company_id)
    );
    create index on accounts.memberships (company_id);

    create table accounts.sign_ins (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references accounts.users on delete cascade,
      expires_at timestamptz not null
    );
    create index on accounts.sign_ins (user_id);
    create index on accounts.sign_ins (expires_at);

    create table accounts.token_pairs (
      id bigint primary key generated always as identity,
      sign_in_id uuid not null references accounts.sign_ins on delete cascade,
      parent_id bigint,
      access_hash text not null unique,
      refresh_hash text not null unique,
      access_expires_at timestamptz not null
    );
    create index on accounts.token_pairs (sign_in_id);

    create table accounts.login_failures (
      identifier_hash text not null,
      network text not null,
      failures integer not null,
      expires_at timestamptz not null,
      primary key (identifier_hash, network)
    );
    create index on accounts.login_failures (network);
    create index on accounts.login_failures (expires_at);

    create table accounts.known_networks (
      user_id uuid not null references accounts.users on delete cascade,
      network text not null,
      expires_at timestamptz not null,
      primary key (user_id, network)
    );

    create table accounts.support_contact (
      only_row boolean primary key default true check (only_row),
      email text not null,
      phone text not null
    );
  `.execute(db);
}
