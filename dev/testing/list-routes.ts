import type { TestServer } from './server-test.ts';

const SIGN_IN_ROUTES = ['POST /api/auth/nonce', 'POST /api/auth/sign-in'];

/** Returns the routes that need a session, such as `GET /api/files/:fileId`. */
export function listOwnerRoutes({ routes }: TestServer): string[] {
  return routes.filter((route) => /^(?!HEAD)\w+ \/api\//.test(route) && !SIGN_IN_ROUTES.includes(route));
}

/** Returns the path of each GET route that needs no session, such as `/i/:token`. */
export function listPublicPaths({ routes }: TestServer): string[] {
  return routes.filter((route) => /^GET (?!\/api\/|\/dev\/)/.test(route)).map((route) => route.slice('GET '.length));
}
