import { emptyResponseSchema, nonceResponseSchema, sessionSchema, signInRequestSchema } from '@trade-service/domain';
import type { Dependencies } from '../../dependencies.ts';
import type { App } from '../../http/create-app.ts';
import { deleteSession } from './sessions.ts';
import { createNonce, signIn } from './sign-in.ts';

export function registerSignInRoutes(app: App, dependencies: Dependencies): void {
  app.post('/api/auth/nonce', { schema: { response: { 200: nonceResponseSchema } } }, async () => ({
    nonce: await createNonce(dependencies),
  }));

  app.post(
    '/api/auth/sign-in',
    { schema: { body: signInRequestSchema, response: { 200: sessionSchema } } },
    (request) => signIn(dependencies, request.body),
  );
}

export function registerSignOutRoute(app: App, dependencies: Dependencies): void {
  app.post('/api/auth/sign-out', { schema: { response: { 200: emptyResponseSchema } } }, async (request) => {
    await deleteSession(dependencies, request.session.tokenHash);
    return {};
  });
}
