import { insertDraftInvoice } from '@trade-service/domain/testing';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '../../../../../dev/testing/server-test.ts';

test('a send is recorded as sent although its connection drops after the email', async ({ server, owner }) => {
  const invoice = await owner.write(insertDraftInvoice);
  // A sequence is not rolled back, so only the first update of a delivery ends its connection.
  await sql`
    create sequence update_count;
    create function drop_connection() returns trigger language plpgsql as $$ begin
      if nextval('update_count') = 1 then perform pg_terminate_backend(pg_backend_pid()); end if;
      return new;
    end $$;
    create trigger drop_connection before update on deliveries for each row execute function drop_connection()
  `.execute(server.dependencies.database);

  await owner.send('invoices', invoice);

  expect(await owner.store.list('deliveries', 'documentId', invoice.id)).toMatchObject([{ status: 'sent' }]);
});
