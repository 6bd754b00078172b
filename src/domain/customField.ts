import { z } from 'zod';
import { fileReferenceSchema } from './fileReference';
import { idSchema } from './id';

export const CUSTOM_FIELD_TYPES = [
  'text',
  'number',
  'date',
  'url',
  'attachment',
] as const;

export type CustomFieldType = (typeof CUSTOM_FIELD_TYPES)[number];

export const WEB_URL_PATTERN = /^https?:\/\/[^\s/?#]\S*$/i;

export const webUrlSchema = z.string().regex(WEB_URL_PATTERN, 'urlInvalid');

const valueSchemas = {
  text: z.string(),
  number: z.string().regex(/^-?\d+(\.\d+)?$/, 'numberInvalid'),
  date: z.iso.date('dateInvalid'),
  url: webUrlSchema,
  attachment: z.null(),
};

export function isValidCustomValue(
  type: CustomFieldType,
  value: string,
): boolean {
  return valueSchemas[type].safeParse(value).success;
}

export const customFieldSchema = z
  .object({
    id: idSchema,
    label: z.string().min(1, 'labelRequired'),
    type: z.enum(CUSTOM_FIELD_TYPES),
    /** Text, a decimal string, a calendar date or a URL, according to `type`. */
    value: z.string().nullable(),
    file: fileReferenceSchema.nullable(),
  })
  .superRefine(({ type, value }, context) => {
    const result = value === null ? null : valueSchemas[type].safeParse(value);
    result?.error?.issues.forEach(({ message }) =>
      context.addIssue({ code: 'custom', path: ['value'], message }),
    );
  });

export type CustomField = z.infer<typeof customFieldSchema>;
