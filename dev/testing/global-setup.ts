export { exitUnlessPostgresIsReachable as setup } from '../server/databases.ts';
