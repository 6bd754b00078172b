import { z } from 'zod';
import { categorySchema, type Category } from './category';
import { createValidator } from './createValidator';
import { idSchema } from './id';
import { isValidLicense, type License } from './license';

/** Separate from the license, so that opening one is not an edit of it. */
const licenseAccessSchema = z.object({
  /** The id of the license. */
  id: idSchema,
  lastOpenedAt: z.iso.datetime(),
});

export type LicenseAccess = z.infer<typeof licenseAccessSchema>;

export interface RecordPayloads {
  license: License;
  category: Category;
  licenseAccess: LicenseAccess;
}

export type RecordType = keyof RecordPayloads;

export const payloadValidators = {
  license: isValidLicense,
  category: createValidator(categorySchema),
  licenseAccess: createValidator(licenseAccessSchema),
} satisfies Record<RecordType, (payload: unknown) => boolean>;

/** The new content of one record. A null payload deletes it. */
export type RecordChange = {
  [Type in RecordType]: {
    type: Type;
    id: string;
    payload: RecordPayloads[Type] | null;
  };
}[RecordType];

/** The live payloads of each record type. */
export type Library = { [Type in RecordType]: RecordPayloads[Type][] };
