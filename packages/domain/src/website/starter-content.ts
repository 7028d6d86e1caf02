import { pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { starterTemplates } from './starter-templates.ts';
import type { Trade, WebsiteContent } from './website-content.ts';

export function getStarterContent(trade: Trade): WebsiteContent {
  return {
    ...starterTemplates[trade],
    trade,
    areas: [],
    photoFileIds: [],
    hasContactForm: true,
    isAddressShown: false,
  };
}

/** Returns the update that switches to `trade`. It replaces only the fields that still hold their starting value. */
export function getTradeChanges(content: WebsiteContent, trade: Trade): Partial<WebsiteContent> {
  const priorTemplate = starterTemplates[content.trade];
  const changes = pickBy(starterTemplates[trade], (_value, field) => isEqual(content[field], priorTemplate[field]));
  return { ...changes, trade };
}
