import { z } from 'zod';

/** Ids become file names and CloudKit record names, hence the narrow alphabet. */
export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);
