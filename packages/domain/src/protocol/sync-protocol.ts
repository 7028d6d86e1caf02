import { z } from 'zod';
import { idSchema } from '../fields/id.ts';
import { limits } from '../limits.ts';
import { instantSchema } from '../time/time-schemas.ts';
import { serverFeaturesSchema } from './server-features.ts';

const pushedMutationSchema = z.object({
  id: idSchema,
  name: z.string().max(100),
  input: z.unknown(),
  // Any year is valid here, so that a phone with a wrong clock can still push.
  createdAt: z.iso.datetime({ precision: 3 }),
});
export type PushedMutation = z.infer<typeof pushedMutationSchema>;

export const pushRequestSchema = z.object({ mutations: z.array(pushedMutationSchema).max(limits.pushMutationCount) });

const mutationResultSchema = z.object({
  id: idSchema,
  /** Null if the mutation was applied. */
  rejection: z.object({ code: z.string(), message: z.string() }).nullable(),
});
export type MutationResult = z.infer<typeof mutationResultSchema>;

export const pushResponseSchema = z.object({
  results: z.array(mutationResultSchema),
  /** The mutation that hit an unexpected error. It and those after it were not processed. */
  failedMutationId: idSchema.nullable(),
});
export type PushResponse = z.infer<typeof pushResponseSchema>;

const cursorSchema = z.object({ epoch: idSchema, version: z.int().nonnegative() });
export type Cursor = z.infer<typeof cursorSchema>;

export const pullRequestSchema = z.object({
  cursor: cursorSchema.nullable(),
  pendingMutationIds: z.array(idSchema),
});
export type PullRequest = z.infer<typeof pullRequestSchema>;

// Tables and fields are left open, so that a phone keeps syncing with a newer server.
export const pullPageSchema = z.object({
  cursor: cursorSchema,
  /** True if the page starts from nothing, because the request had no cursor or one from another epoch. */
  isReset: z.boolean(),
  hasMore: z.boolean(),
  deletions: z.array(z.object({ tableName: z.string(), id: z.string() })),
  rowsByTable: z.record(z.string(), z.array(z.looseObject({ id: z.string() }))),
  /** On the last page, the results of those pending mutations whose effects the pages include. */
  results: z.array(mutationResultSchema),
});
export type PullPage = z.infer<typeof pullPageSchema>;

export const pullResponseSchema = pullPageSchema.extend({ features: serverFeaturesSchema, serverTime: instantSchema });

/** The rows that a first sync fetches ahead of their pages, and the version at which that sync will end. */
export const currentWorkSchema = pullPageSchema.pick({ rowsByTable: true }).extend({ latestVersion: z.int() });

export const changePollRequestSchema = z.object({ cursor: cursorSchema });
export const changePollResponseSchema = z.object({ hasChanges: z.boolean() });
