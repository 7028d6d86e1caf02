import { z } from 'zod';

const MESSAGE = 'Enter an email address like name@example.com.';

export const emailSchema = z.string().trim().max(254, MESSAGE).pipe(z.email(MESSAGE));
