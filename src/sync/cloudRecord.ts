import { z } from 'zod';
import type { RecordKey, StoredRecord } from '../database/recordRepository';
import { createValidator } from '../domain/createValidator';
import { idSchema } from '../domain/id';
import {
  payloadValidators,
  type RecordChange,
  type RecordType,
} from '../domain/records';
import type { SyncChange } from '../services/SyncStore';

/** Raise it when an earlier release would misread a body that it accepts. */
const FORMAT_VERSION = 1;

/** Every format keeps this field. */
const timestampSchema = z.object({ updatedAt: z.int() });

const bodySchema = timestampSchema.extend({
  formatVersion: z.literal(FORMAT_VERSION),
  versionId: z.string().min(1),
  ancestorVersionIds: z.array(z.string()),
  purged: z.boolean(),
  payload: z.object({ id: z.string() }).nullable(),
});

const isValidId = createValidator(idSchema);
const hasTimestamp = createValidator(timestampSchema);
const isValidBody = createValidator(bodySchema);

export interface RemoteVersion {
  record: StoredRecord;
  /** The parsed payload, with the fields that this release does not know. */
  change: RecordChange;
}

export function getRecordName({ type, id }: RecordKey): string {
  return `${type}_${id}`;
}

/** Returns null for a record type that this release does not know. */
export function parseRecordName(name: string): RecordKey | null {
  const separatorIndex = name.indexOf('_');
  const type = name.slice(0, separatorIndex);
  const id = name.slice(separatorIndex + 1);
  return Object.keys(payloadValidators).includes(type) && isValidId(id)
    ? { type: type as RecordType, id }
    : null;
}

export function encodeRecord(record: StoredRecord): SyncChange {
  const { updatedAt, versionId, ancestorVersionIds, purged, payload } = record;
  return {
    name: getRecordName(record),
    changeTag: record.changeTag,
    body: JSON.stringify({
      formatVersion: FORMAT_VERSION,
      updatedAt,
      versionId,
      ancestorVersionIds,
      purged,
      payload: payload && JSON.parse(payload),
    }),
  };
}

function parseBody<Body>(
  text: string,
  isValid: (body: unknown) => body is Body,
): Body | null {
  try {
    const body: unknown = JSON.parse(text);
    return isValid(body) ? body : null;
  } catch {
    return null;
  }
}

/** Works on a body of any format. Returns null for a corrupt one. */
export function readUpdatedAt(text: string): number | null {
  return parseBody(text, hasTimestamp)?.updatedAt ?? null;
}

/** Returns null when the record is invalid or has a later format. */
export function decodeRecord({
  name,
  body: text,
  changeTag,
}: SyncChange): RemoteVersion | null {
  const key = parseRecordName(name);
  const body = parseBody(text, isValidBody);
  if (!key || !body) {
    return null;
  }
  const { type, id } = key;
  const { updatedAt, versionId, ancestorVersionIds, purged, payload } = body;
  const isValid =
    payload === null ||
    (payload.id === id && !purged && payloadValidators[type](payload));
  if (!isValid) {
    return null;
  }
  return {
    record: {
      type,
      id,
      updatedAt,
      versionId,
      ancestorVersionIds,
      payload: payload && JSON.stringify(payload),
      purged,
      changeTag,
    },
    change: { type, id, payload } as RecordChange,
  };
}
