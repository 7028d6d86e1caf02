import type { LocalDatabase } from '../database/local-database.ts';
import type { Services } from '../services/services.ts';
import type { ApiClient } from './api-client.ts';

export interface SyncDependencies extends Pick<Services, 'clock' | 'createId' | 'fileStorage'> {
  userId: string;
  database: LocalDatabase;
  api: ApiClient;
}
