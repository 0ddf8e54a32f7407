import type { MigrationInterface, QueryRunner } from 'typeorm';

function ownerColumn(table: string): string {
  return `owner_id uuid NOT NULL CONSTRAINT ${table}_owner REFERENCES users ON DELETE CASCADE`;
}

function recordTable(table: string): string {
  return `
    CREATE TABLE ${table} (
      ${ownerColumn(table)},
      id uuid NOT NULL,
      revision integer NOT NULL,
      size_bytes integer NOT NULL,
      created_at timestamptz,
      updated_at timestamptz,
      fields json,
      PRIMARY KEY (owner_id, id)
    );
    CREATE INDEX ${table}_by_revision ON ${table} (owner_id, revision);`;
}

export class CreateTables1799445600000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE users (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        phone text NOT NULL CONSTRAINT users_phone UNIQUE,
        default_unit text NOT NULL DEFAULT 'mm',
        epoch uuid NOT NULL DEFAULT gen_random_uuid(),
        revision integer NOT NULL DEFAULT 0,
        calculations_held integer NOT NULL DEFAULT 0,
        materials_held integer NOT NULL DEFAULT 0,
        created_at timestamptz NOT NULL DEFAULT now()
      );

      CREATE TABLE tokens (
        hash text PRIMARY KEY,
        ${ownerColumn('tokens')},
        used_at timestamptz NOT NULL DEFAULT now()
      );
      CREATE INDEX tokens_by_owner ON tokens (owner_id);
      CREATE INDEX tokens_by_use ON tokens (used_at);

      CREATE TABLE guess_counts (
        phone_hash text PRIMARY KEY,
        owner_id uuid CONSTRAINT guess_counts_owner REFERENCES users ON DELETE SET NULL,
        wrong integer NOT NULL DEFAULT 0,
        locked_until timestamptz,
        touched_at timestamptz NOT NULL DEFAULT now()
      );
      CREATE INDEX guess_counts_by_owner ON guess_counts (owner_id);

      CREATE TABLE sent_codes (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        phone_hash text NOT NULL,
        address_hash text NOT NULL,
        code_hash text,
        sent_at timestamptz NOT NULL DEFAULT now()
      );
      CREATE INDEX sent_codes_by_phone ON sent_codes (phone_hash, sent_at);
      CREATE INDEX sent_codes_by_address ON sent_codes (address_hash, sent_at);
      CREATE INDEX sent_codes_by_time ON sent_codes (sent_at);

      CREATE TABLE grades (
        id text PRIMARY KEY,
        digest text NOT NULL,
        fields json NOT NULL
      );

      ${recordTable('calculations')}
      ${recordTable('materials')}

      CREATE TABLE receipts (
        ${ownerColumn('receipts')},
        list text NOT NULL,
        key text NOT NULL,
        record_id uuid NOT NULL,
        PRIMARY KEY (owner_id, list, key)
      );

      CREATE TABLE analyses (
        id uuid PRIMARY KEY,
        ${ownerColumn('analyses')},
        kind text NOT NULL,
        status text NOT NULL DEFAULT 'pending',
        image bytea,
        result json,
        error text,
        created_at timestamptz NOT NULL DEFAULT now()
      );
      -- JPEG and PNG are compressed already.
      ALTER TABLE analyses ALTER image SET STORAGE EXTERNAL;
      CREATE INDEX analyses_by_owner ON analyses (owner_id, created_at);
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(
      'DROP TABLE analyses, receipts, materials, calculations, grades, sent_codes, guess_counts, tokens, users',
    );
  }
}
