import { DomainError } from '../errors/domain-error.ts';
import type { IndexedFields, Rows, TableName } from './tables.ts';

/** Reads the rows of one business. */
export interface StoreReader {
  find<Table extends TableName>(table: Table, id: string): Promise<Rows[Table] | null>;
  /** Throws `not_found` if the row is missing. */
  get<Table extends TableName>(table: Table, id: string): Promise<Rows[Table]>;
  /** Returns the matching rows in id order. */
  list<Table extends TableName>(
    table: Table,
    field: IndexedFields[Table],
    value: string | boolean,
  ): Promise<Rows[Table][]>;
}

/** Reads and writes the rows of one business, inside one transaction. */
export interface Store extends StoreReader {
  /** Throws `duplicate_id` if the row exists. */
  insert<Table extends TableName>(table: Table, row: Rows[Table]): Promise<void>;
  /** Throws `not_found` if the row is missing. */
  update<Table extends TableName>(table: Table, id: string, changes: Partial<Rows[Table]>): Promise<void>;
  /** Does nothing if the row is missing. */
  delete(table: TableName, id: string): Promise<void>;
}

export function createNotFoundError(table: TableName, id: string): DomainError {
  return new DomainError('not_found', `Table ${table} has no row with id ${id}`);
}

export function createDuplicateIdError(table: TableName, id: string): DomainError {
  return new DomainError('duplicate_id', `Table ${table} already has a row with id ${id}`);
}
