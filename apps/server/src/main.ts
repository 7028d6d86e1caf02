import { pino } from 'pino';
import { parseConfiguration } from './configuration.ts';
import { createServer } from './create-server.ts';
import { createServices } from './create-services.ts';

const configuration = parseConfiguration(process.env);
const logger = pino({ level: configuration.LOG_LEVEL });

const { app } = await createServer({
  databaseUrl: configuration.DATABASE_URL,
  publicUrl: configuration.PUBLIC_URL,
  trustedProxies: configuration.TRUSTED_PROXIES,
  signInRequestsPerMinute: configuration.SIGN_IN_REQUESTS_PER_MINUTE,
  mapTiles: { urlTemplate: configuration.MAP_TILE_URL, attribution: configuration.MAP_ATTRIBUTION },
  tokenEncryptionKey: configuration.TOKEN_ENCRYPTION_KEY,
  logger,
  services: createServices(configuration),
});

await app.listen({ host: configuration.HOST, port: configuration.PORT });

// `on`, not `once`: npm forwards a terminal's signal, so the process can receive it twice.
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => {
    logger.info({ signal }, 'Shutting down');
    void app.close();
  });
}
