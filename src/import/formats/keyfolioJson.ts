import { z } from 'zod';
import { MAX_ROW_COUNT } from '../../domain/transferLimits';
import type { Task } from '../../services/task';
import { assertWithinLimit } from '../ImportError';
import type { ImportServices, ImportSource } from '../importSource';
import { parseDocument, readLicenseRecords } from './keyfolioDocument';

const fileSchema = z.object({ title: z.string() });
const entriesSchema = z.array(z.looseObject({ file: fileSchema.nullable() }));
const fileTitlesSchema = z.object({
  keys: entriesSchema,
  customFields: entriesSchema,
  attachments: z.array(fileSchema),
});

/** The export has titles in place of files. Each is dropped with a warning. */
function removeFiles(payload: Record<string, unknown>, id: string) {
  const { data } = fileTitlesSchema.safeParse(payload);
  if (!data) {
    return { license: null, listWarnings: () => [] };
  }
  const { keys, customFields, attachments } = data;
  const files = [...keys, ...customFields].flatMap(entry => entry.file ?? []);
  return {
    license: {
      ...payload,
      id,
      iconAssetId: null,
      keys: keys.map(key => ({ ...key, file: null })),
      customFields: customFields.map(field => ({ ...field, file: null })),
      attachments: [],
    },
    listWarnings: () =>
      [...files, ...attachments].map(({ title }) => ({
        code: 'fileNotIncluded' as const,
        label: title,
      })),
  };
}

/**
 * The licenses get new ids: under their own, these copies without files would
 * replace the complete licenses on other devices.
 */
export async function readJsonExport(
  json: unknown,
  { createUuid }: ImportServices,
  task: Task,
): Promise<ImportSource> {
  const { categories, licenses } = parseDocument(json);
  assertWithinLimit('tooManyRows', licenses.length, MAX_ROW_COUNT);
  const rows = await readLicenseRecords(
    licenses,
    payload => removeFiles(payload, createUuid()),
    task,
  );
  return {
    kind: 'records',
    data: { kind: 'json', ...rows, categories, questions: [] },
  };
}
