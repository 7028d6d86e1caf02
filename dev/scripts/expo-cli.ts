import { join } from 'node:path';
import { execa, type ResultPromise } from 'execa';

export const rootDirectory = join(import.meta.dirname, '../..');

/** Runs the Expo CLI in the project at `projectPath`, with no calls to Expo's services. */
export function runExpo(
  projectPath: string,
  cliArguments: string[],
  environment: Record<string, string> = {},
): ResultPromise {
  return execa('expo', cliArguments, {
    cwd: join(rootDirectory, projectPath),
    preferLocal: true,
    stdin: 'ignore',
    stdout: 'inherit',
    stderr: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none', ...environment },
  });
}
