import { writeBusiness } from '../../apps/server/src/sync/write-business.ts';
import type { PhoneDriver } from './phone-driver.ts';

/** Runs `write` on the server for the signed-in account. The phone gets the rows with its next sync. */
export async function writeRecords<Result>(
  phone: PhoneDriver,
  write: Parameters<typeof writeBusiness<Result>>[2],
): Promise<Result> {
  return writeBusiness(phone.server.dependencies, await getBusinessId(phone), write);
}

export async function getBusinessId({ server, accountName }: PhoneDriver): Promise<string> {
  const { id } = await server.dependencies.database
    .selectFrom('businesses')
    .innerJoin('users', 'users.id', 'businesses.ownerUid')
    .select('businesses.id')
    .where('users.subject', '=', accountName)
    .executeTakeFirstOrThrow();
  return id;
}
