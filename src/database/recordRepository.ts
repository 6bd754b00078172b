import type { Library, RecordPayloads, RecordType } from '../domain/records';
import type { Transaction } from '../services/Database';
import {
  executeForRows,
  executeForValues,
  IN_JSON_ARRAY,
  insertRows,
} from './batchStatements';

export interface RecordKey {
  type: RecordType;
  id: string;
}

export interface StoredRecord extends RecordKey {
  updatedAt: number;
  versionId: string;
  /** Newest first. */
  ancestorVersionIds: string[];
  /** JSON text, or null for a tombstone. */
  payload: string | null;
  /** On a tombstone: every device drops the license's revisions. */
  purged: boolean;
  /** The server's tag for the last version seen there. */
  changeTag: string | null;
}

type RecordRow = Omit<StoredRecord, 'ancestorVersionIds' | 'purged'> & {
  ancestorVersionIds: string;
  purged: number;
};

const COLUMNS =
  'type, id, updatedAt, versionId, ancestorVersionIds, payload, purged, changeTag';

function toStoredRecord(row: RecordRow): StoredRecord {
  return {
    ...row,
    ancestorVersionIds: JSON.parse(row.ancestorVersionIds),
    purged: row.purged === 1,
  };
}

/** Returns a lookup over the stored records, tombstones included, of `keys`. */
export async function findRecords(
  transaction: Transaction,
  keys: readonly RecordKey[],
): Promise<(key: RecordKey) => StoredRecord | undefined> {
  const recordsByType = new Map<RecordType, Map<string, StoredRecord>>();
  for (const type of new Set(keys.map(key => key.type))) {
    const ids = keys.filter(key => key.type === type).map(key => key.id);
    const rows = await transaction.execute<RecordRow>(
      `SELECT ${COLUMNS} FROM records WHERE type = ? AND id ${IN_JSON_ARRAY}`,
      [type, JSON.stringify(ids)],
    );
    recordsByType.set(
      type,
      new Map(rows.map(row => [row.id, toStoredRecord(row)])),
    );
  }
  return ({ type, id }) => recordsByType.get(type)?.get(id);
}

export async function listLiveRecords(
  transaction: Transaction,
): Promise<StoredRecord[]> {
  const rows = await transaction.execute<RecordRow>(
    `SELECT ${COLUMNS} FROM records WHERE deleted = 0`,
  );
  return rows.map(toStoredRecord);
}

/** Includes tombstones, which lets SQLite count in the index. */
export async function countLicenseRecords(
  transaction: Transaction,
): Promise<number> {
  const [row] = await transaction.execute<{ recordCount: number }>(
    "SELECT COUNT(*) AS recordCount FROM records WHERE type = 'license'",
  );
  return row?.recordCount ?? 0;
}

/** Returns the live payloads of `type`: those with `ids`, or else all. */
export async function findPayloads<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  ids?: readonly string[],
): Promise<RecordPayloads[Type][]> {
  const sql = 'SELECT payload FROM records WHERE type = ? AND deleted = 0';
  const rows = await transaction.execute<{ payload: string }>(
    ids ? `${sql} AND id ${IN_JSON_ARRAY}` : sql,
    ids ? [type, JSON.stringify(ids)] : [type],
  );
  return rows.map(row => JSON.parse(row.payload));
}

export async function loadLibrary(transaction: Transaction): Promise<Library> {
  return {
    license: await findPayloads(transaction, 'license'),
    category: await findPayloads(transaction, 'category'),
    licenseAccess: await findPayloads(transaction, 'licenseAccess'),
  };
}

export function putRecords(
  transaction: Transaction,
  records: readonly StoredRecord[],
): Promise<void> {
  return insertRows(
    transaction,
    `INSERT OR REPLACE INTO records (${COLUMNS}, deleted)`,
    records.map(record => [
      record.type,
      record.id,
      record.updatedAt,
      record.versionId,
      JSON.stringify(record.ancestorVersionIds),
      record.payload,
      Number(record.purged),
      record.changeTag,
      Number(record.payload === null),
    ]),
  );
}

/** Stores a first version of each record. Rejects if one already exists. */
export function insertFirstVersions(
  transaction: Transaction,
  {
    type,
    updatedAt,
    versionId,
  }: Pick<StoredRecord, 'type' | 'updatedAt' | 'versionId'>,
  rows: readonly [id: string, payload: string][],
): Promise<void> {
  return executeForRows(
    transaction,
    valuesClause =>
      `INSERT INTO records
         (type, updatedAt, versionId, id, payload, ancestorVersionIds, purged, deleted)
       SELECT ?, ?, ?, column1, column2, '[]', 0, 0 FROM (${valuesClause})`,
    rows,
    [type, updatedAt, versionId],
  );
}

/** A key without a stored record is ignored. */
export function updateChangeTags(
  transaction: Transaction,
  updates: readonly (RecordKey & Pick<StoredRecord, 'changeTag'>)[],
): Promise<void> {
  return executeForValues(
    transaction,
    `UPDATE records SET changeTag = item.value ->> 2 FROM json_each(?) AS item
     WHERE records.type = item.value ->> 0 AND records.id = item.value ->> 1`,
    updates.map(({ type, id, changeTag }) => [type, id, changeTag]),
  );
}
