import type { Rows, TableName } from '@trade-service/domain';

/** Returns one of a phone's rows, or undefined if the table is empty. */
export type PickRow = <Table extends TableName>(table: Table) => Rows[Table] | undefined;
