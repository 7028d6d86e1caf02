import which from 'which';

const CANDIDATES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Returns the path of Chromium, or ends the process with one sentence. */
export function findChromium(): string {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CANDIDATES;
  const path = candidates.map((candidate) => which.sync(candidate, { nothrow: true })).find(Boolean);
  if (path) return path;
  console.error('Chromium was not found: install it, or set CHROMIUM_PATH to its executable.');
  process.exit(1);
}
