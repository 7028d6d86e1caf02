import { createDeviceServices } from '@trade-service/mobile/src/adapters/device-services.ts';
import { createServerBilling } from '@trade-service/mobile/src/adapters/server-billing.ts';
import { registerApp } from '@trade-service/mobile/src/register-app.tsx';
import { z } from 'zod';
import { createFakeAuthProviders } from '../fakes/device/fake-auth-providers.tsx';

const services = { ...createDeviceServices(), serverUrl: z.url().parse(process.env.EXPO_PUBLIC_SERVER_URL) };

registerApp({
  ...services,
  billing: createServerBilling(services),
  authProviders: createFakeAuthProviders(z.string().parse(process.env.EXPO_PUBLIC_DEV_ACCOUNT)),
});
