import { migrateDatabase } from '../../src/database/migrations';
import { loadLibrary } from '../../src/database/recordRepository';
import { writeLocalChanges } from '../../src/database/writeLocalChanges';
import { createBlankLicense } from '../../src/domain/license';

export function buildKey(keyValue, fields = {}) {
  return {
    id: crypto.randomUUID(),
    label: null,
    keyValue,
    file: null,
    ...fields,
  };
}

export function buildLicense(fields = {}) {
  return {
    ...createBlankLicense(crypto.randomUUID(), '2026-01-01T00:00:00.000Z'),
    name: 'Photo Editor',
    ...fields,
  };
}

export function buildSubscription(fields = {}) {
  return buildLicense({
    licenseType: 'subscription',
    billingPeriod: 'monthly',
    ...fields,
  });
}

export function buildCategory(fields = {}) {
  return {
    id: crypto.randomUUID(),
    name: 'Dev Tools',
    colorHex: '#32C4DE',
    sortIndex: 0,
    ...fields,
  };
}

/** Writes to the database only: call it before the app or store launches. */
export async function seedLibrary(
  services,
  { licenses = [], categories = [] },
) {
  await migrateDatabase(services.database);
  const changes = [
    ...licenses.map(payload => ({ type: 'license', id: payload.id, payload })),
    ...categories.map(payload => ({
      type: 'category',
      id: payload.id,
      payload,
    })),
  ];
  await services.database.runTransaction(transaction =>
    writeLocalChanges(transaction, changes, services),
  );
}

export async function seedSettings(services, settings) {
  for (const [name, value] of Object.entries(settings)) {
    await services.settingsStorage.setItem(
      `settings.${name}`,
      JSON.stringify(value),
    );
  }
}

export function readLibrary(services) {
  return services.database.runTransaction(loadLibrary);
}

export function queryDatabase(services, sql, parameters = []) {
  return services.database.runTransaction(transaction =>
    transaction.execute(sql, parameters),
  );
}
