import { z } from 'zod';
import { idSchema } from './id';

export const fileReferenceSchema = z.object({
  assetId: idSchema,
  title: z.string().min(1, 'titleRequired'),
  /** The original name, used when sharing. Never part of a stored path. */
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: z.int().nonnegative(),
});

export type FileReference = z.infer<typeof fileReferenceSchema>;
