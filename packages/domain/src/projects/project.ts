import { z } from 'zod';
import { idSchema } from '../fields/id.ts';
import { shortTextSchema } from '../fields/text.ts';
import { dateSchema, instantSchema } from '../time/time-schemas.ts';

export const MAX_MILESTONE_COUNT = 100;

export const milestoneSchema = z.object({
  id: idSchema,
  title: shortTextSchema.min(1, 'Name the milestone.'),
  dueOn: dateSchema.nullable(),
  isDone: z.boolean(),
});
export type Milestone = z.infer<typeof milestoneSchema>;

export const projectSchema = z.object({
  id: idSchema,
  clientId: idSchema,
  name: shortTextSchema.min(1, 'Name the project.'),
  milestones: z.array(milestoneSchema),
  createdAt: instantSchema,
});
export type Project = z.infer<typeof projectSchema>;
