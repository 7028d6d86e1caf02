import { websiteContentSchema } from '@trade-service/domain';
import { uniqBy } from 'es-toolkit/array';
import { z } from 'zod';

/** The text of each list's field, parsed to its items. A service's name can hold a comma; a suburb's can't. */
export const listTextSchemas = {
  services: createListTextSchema(/\n/, websiteContentSchema.shape.services),
  areas: createListTextSchema(/[\n,]/, websiteContentSchema.shape.areas),
};

function createListTextSchema(separator: RegExp, listSchema: z.ZodType<string[]>): z.ZodType<string[], string> {
  return z.string().transform((text, context) => {
    const items = text
      .split(separator)
      .map((item) => item.trim())
      .filter(Boolean);
    const { data, error } = listSchema.safeParse(uniqBy(items, (item) => item.toLowerCase()));
    // An item's issue has its index as its path, where the field would not show it.
    for (const { message } of error?.issues ?? []) context.addIssue({ code: 'custom', message });
    return data ?? z.NEVER;
  });
}
