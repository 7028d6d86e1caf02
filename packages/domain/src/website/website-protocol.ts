import { z } from 'zod';
import { shortTextSchema } from '../fields/text.ts';
import { slugSchema } from './slug.ts';

export const publishRequestSchema = z.object({ contentHash: z.string() });

export const previewResponseSchema = z.object({ url: z.url() });

export const slugRequestSchema = z.object({ requestedSlug: slugSchema });

/** The server checks the name against the Public Suffix List, which is too large for the phone's bundle. */
export const domainRequestSchema = z.object({ domain: shortTextSchema.min(1, 'Enter your domain.') });
