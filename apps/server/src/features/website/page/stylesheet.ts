import { readFileSync } from 'node:fs';
import { websiteAccentColors } from '@trade-service/theme';
import { baseStylesheet } from '../../../pages/render-page.ts';

const accentRules = Object.entries(websiteAccentColors).map(([accent, colors]) => {
  const variables = Object.entries(colors).map(([name, value]) => `--${name}: ${value};`);
  return `[data-accent='${accent}'] { ${variables.join(' ')} }\n`;
});

/** The same for every website, so that one hash in the content security policy allows it. */
export const websiteStylesheet =
  baseStylesheet + accentRules.join('') + readFileSync(new URL('website.css', import.meta.url), 'utf8');
