import { sql } from 'kysely';

/** The columns and keys of every synced table. Released migrations use this, so it never changes. */
export const syncedColumns = sql`
  business_id uuid not null references businesses on delete cascade,
  id uuid not null,
  version bigint not null,
  primary key (business_id, id)
`;
