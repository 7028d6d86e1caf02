import { glob, mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { z } from 'zod';
import { runExpo } from './expo-cli.ts';

const FORBIDDEN_SOURCE = /^\/dev\/|\/node_modules\/(react-native-web|react-dom)\//;
const PLATFORMS = ['ios', 'android'];

const outputDirectory = await mkdtemp(join(tmpdir(), 'trade-service-bundles-'));
try {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await runExpo('apps/mobile', ['export', ...platformArguments, '--source-maps', '--output-dir', outputDirectory], {
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID:
      process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID ?? 'example.apps.googleusercontent.com',
  });
  for (const platform of PLATFORMS) await checkBundle(platform);
} finally {
  await rm(outputDirectory, { recursive: true });
}

async function checkBundle(platform: string): Promise<void> {
  const { value: mapPath } = await glob(join(outputDirectory, '_expo/static/js', platform, '*.map')).next();
  if (!mapPath) throw new Error(`The ${platform} export has no source map`);
  const { sources } = z.object({ sources: z.array(z.string()) }).parse(JSON.parse(await readFile(mapPath, 'utf8')));

  // If source paths took another form, the check below would pass without testing anything.
  if (!sources.includes('/apps/mobile/index.ts')) throw new Error(`The ${platform} sources lack /apps/mobile/index.ts`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) throw new Error(`The ${platform} bundle holds:\n${forbiddenSources.join('\n')}`);

  const { size } = await stat(mapPath.replace(/\.map$/, ''));
  console.log(
    `${platform}: ${sources.length} modules, ${(size / 1e6).toFixed(1)} MB of bytecode, nothing from dev/ or the web`,
  );
}
