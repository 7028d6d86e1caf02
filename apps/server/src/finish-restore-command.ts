import { parseArgs } from 'node:util';
import { pino } from 'pino';
import { z } from 'zod';
import { parseConfiguration } from './configuration.ts';
import { connectDatabase } from './database/connect-database.ts';
import { finishRestore } from './database/finish-restore.ts';

const { values } = parseArgs({ options: { 'backup-age-days': { type: 'string' } } });
const backupAgeDays = z.coerce.number().positive().max(3650).safeParse(values['backup-age-days']).data;
if (backupAgeDays === undefined) throw new Error('--backup-age-days must be a number above 0 and at most 3650');

const logger = pino();
const database = connectDatabase(parseConfiguration(process.env).DATABASE_URL, logger);
logger.info({ businessCount: await finishRestore(database, backupAgeDays) }, 'Restore finished');
await database.destroy();
