import { Platform } from 'react-native';
import { z } from 'zod';
import { appleAuthProvider } from './src/adapters/apple-auth-provider.tsx';
import { createDeviceServices } from './src/adapters/device-services.ts';
import { createGoogleAuthProvider } from './src/adapters/google-auth-provider.tsx';
import { createServerBilling } from './src/adapters/server-billing.ts';
import { registerApp } from './src/register-app.tsx';

// Expo replaces each `process.env.EXPO_PUBLIC_*` expression at build time, so each is written out.
const { serverUrl, ...googleClientIds } = z
  .object({ serverUrl: z.url(), webClientId: z.string().min(1), iosClientId: z.string().min(1) })
  .parse({
    serverUrl: process.env.EXPO_PUBLIC_SERVER_URL,
    webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  });

const googleAuthProvider = createGoogleAuthProvider(googleClientIds);

const services = { ...createDeviceServices(), serverUrl };

registerApp({
  ...services,
  billing: createServerBilling(services),
  authProviders: Platform.OS === 'ios' ? [appleAuthProvider, googleAuthProvider] : [googleAuthProvider],
});
