import { join } from 'node:path';
import { rootDirectory, runExpo } from '../../dev/scripts/expo-cli.ts';
import { exitUnlessPostgresIsReachable } from '../../dev/server/databases.ts';

export const previewDirectory = join(rootDirectory, '.cache/preview');

export default async function exportPreview(): Promise<void> {
  await exitUnlessPostgresIsReachable();
  await runExpo('dev/preview', ['export', '--platform', 'web', '--output-dir', previewDirectory]);
}
