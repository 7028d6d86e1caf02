import type { IdentityProvider, Rows, TableName } from '@trade-service/domain';
import type { Generated, GeneratedAlways, Kysely } from 'kysely';

type SyncedTables = {
  [Table in Exclude<TableName, 'businesses'>]: Rows[Table] & { businessId: string; version: number };
};

export interface DatabaseSchema extends SyncedTables {
  businesses: Rows['businesses'] & {
    businessId: GeneratedAlways<string>;
    version: Generated<number>;
    ownerUid: string;
    changeCounter: Generated<number>;
    epoch: Generated<string>;
  };
  tombstones: { businessId: string; tableName: TableName; id: string; version: number };
  mutationResults: { businessId: string; id: string; rejection: { code: string; message: string } | null };
  users: { id: Generated<string>; provider: IdentityProvider; subject: string; email: string | null };
  sessions: { tokenHash: string; userId: string; expiresAt: string };
  signInNonces: { nonce: string; expiresAt: string };
}

/** A connection pool or a transaction. */
export type Database = Kysely<DatabaseSchema>;
