import { v5 as uuidV5 } from 'uuid';
import { z } from 'zod';

// PostgreSQL returns UUIDs in lower case, and the phone compares them as text.
export const idSchema = z.uuid().toLowerCase();

/** Returns the id of a row that the phone and the server both derive from `parentId`. */
export function deriveId(parentId: string, role: string): string {
  return uuidV5(role, parentId);
}
