import { z } from 'zod';

const YEAR_PATTERN = /^20\d\d-/;
const YEAR_MESSAGE = 'Choose a date between 2000 and 2099.';

/** A calendar date, `YYYY-MM-DD`. */
export const dateSchema = z.iso.date().regex(YEAR_PATTERN, YEAR_MESSAGE);

/** A UTC instant. The precision is fixed so that instants compare as text. */
export const instantSchema = z.iso.datetime({ precision: 3 }).regex(YEAR_PATTERN, YEAR_MESSAGE);

export const timezoneSchema = z.enum([
  'Australia/Sydney',
  'Australia/Melbourne',
  'Australia/Brisbane',
  'Australia/Adelaide',
  'Australia/Perth',
  'Australia/Hobart',
  'Australia/Darwin',
  'Australia/Broken_Hill',
  'Australia/Eucla',
  'Australia/Lord_Howe',
]);
export type Timezone = z.infer<typeof timezoneSchema>;
