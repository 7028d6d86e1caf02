import { deleteAccountResponseSchema } from '@trade-service/domain';
import type { Dependencies } from '../../dependencies.ts';
import type { App } from '../../http/create-app.ts';
import { deleteAccount } from './delete-account.ts';

/** A repeat gets `account_deleted`, like any other request with the account's tokens. */
export function registerAccountRoutes(app: App, dependencies: Dependencies): void {
  app.post('/api/account/delete', { schema: { response: { 200: deleteAccountResponseSchema } } }, (request) =>
    deleteAccount(dependencies, request.session.userId),
  );
}
