import { z } from 'zod';
import { createValidator } from '../../domain/createValidator';
import { MAX_ROW_COUNT } from '../../domain/transferLimits';
import type { Task } from '../../services/task';
import type { RowWarning } from '../importData';
import { assertWithinLimit } from '../ImportError';
import type { ImportServices, ImportSource } from '../importSource';
import { parseDocument, readLicenseRecords } from './keyfolioDocument';

const fileSchema = z.object({ title: z.string() });
const entriesSchema = z.array(z.object({ file: fileSchema.nullable() }));
const hasFileTitles = createValidator(
  z.object({
    keys: entriesSchema,
    customFields: entriesSchema,
    attachments: z.array(fileSchema),
  }),
);

/**
 * The export has titles in place of files. Each is dropped with a warning.
 * Mutates `payload` and its entries.
 */
function removeFiles(payload: Record<string, unknown>, id: string) {
  if (!hasFileTitles(payload)) {
    return { license: null, listWarnings: () => [] };
  }
  const entries = payload.keys.concat(payload.customFields);
  const warnings = entries
    .flatMap(entry => entry.file ?? [])
    .concat(payload.attachments)
    .map<RowWarning>(({ title }) => ({
      code: 'fileNotIncluded',
      label: title,
    }));
  for (const entry of entries) {
    entry.file = null;
  }
  return {
    license: Object.assign(payload, { id, iconAssetId: null, attachments: [] }),
    listWarnings: () => warnings,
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
