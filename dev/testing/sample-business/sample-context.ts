import type { Random } from './random.ts';
import type { Business, Client, Location, Rows, TableName } from '@trade-service/domain';

export type RowsByTable = { [Table in TableName]: Rows[Table][] };

/** What each part of the generator reads, and the rows that it appends to. */
export interface SampleContext {
  random: Random;
  business: Business;
  rows: RowsByTable;
}

export interface Site {
  client: Client;
  location: Location;
}
