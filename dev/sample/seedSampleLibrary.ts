import { insertLocalAssets } from '../../src/database/assetRepository';
import { migrateDatabase } from '../../src/database/migrations';
import {
  writeLocalChanges,
  type LocalChange,
} from '../../src/database/writeLocalChanges';
import { toCalendarDate } from '../../src/domain/calendarDate';
import { buildNextCategory, type Category } from '../../src/domain/category';
import type { FileReference } from '../../src/domain/fileReference';
import { listAssetIds, type License } from '../../src/domain/license';
import { getAssetPath, getRelativeAssetPath } from '../../src/files/assetPaths';
import type { Services } from '../../src/services/Services';
import type { MemoryFileStore } from '../fakes/memoryFileStore';
import { buildSampleLicense } from './buildSampleLicense';
import { SAMPLE_CATEGORY_NAMES, SAMPLE_PRODUCTS } from './sampleProducts';

type SampleServices = Services & { fileStore: MemoryFileStore };

const RECENT_COUNT = 7;

async function storeAsset(
  { createUuid, fileStore }: SampleServices,
  bytes: Uint8Array,
): Promise<string> {
  const assetId = createUuid();
  await fileStore.writeBytes(getAssetPath(fileStore, assetId), bytes);
  return assetId;
}

async function storeTextFile(
  services: SampleServices,
  fileName: string,
  text: string,
): Promise<FileReference> {
  const bytes = new TextEncoder().encode(text);
  const assetId = await storeAsset(services, bytes);
  return {
    assetId,
    title: fileName,
    fileName,
    mimeType: 'text/plain',
    sizeBytes: bytes.length,
  };
}

async function attachFiles(services: SampleServices, license: License) {
  const { name, vendor, orderNumber, price, currency } = license;
  const key = license.keys[0]!;
  key.file = await storeTextFile(
    services,
    `${name.toLowerCase()}.license`,
    `product=${name}\nkey=${key.keyValue}\n`,
  );
  license.attachments = [
    await storeTextFile(
      services,
      `Receipt ${orderNumber}.txt`,
      `${vendor}\n\nOrder ${orderNumber}\n${name}: ${price} ${currency}\n`,
    ),
  ];
}

/** Fills an empty library with fictional licenses, dated relative to today. */
export async function seedSampleLibrary(
  services: SampleServices,
  licenseCount: number,
  createIcon: (index: number) => Promise<Uint8Array>,
): Promise<void> {
  const { clock, createUuid, database } = services;
  const nowMs = clock.getTimeMs();
  const today = toCalendarDate(nowMs);

  const categories: Category[] = [];
  for (const name of SAMPLE_CATEGORY_NAMES) {
    categories.push(buildNextCategory(categories, createUuid(), name));
  }
  const iconAssetIds = await Promise.all(
    SAMPLE_PRODUCTS.slice(0, licenseCount).map(async (_product, index) =>
      storeAsset(services, await createIcon(index)),
    ),
  );
  const licenses = Array.from({ length: licenseCount }, (_item, index) => {
    const productIndex = index % SAMPLE_PRODUCTS.length;
    const [, , categoryIndex] = SAMPLE_PRODUCTS[productIndex]!;
    // A few licenses show the initial tile and the Uncategorized filter.
    return {
      ...buildSampleLicense(index, today, createUuid),
      iconAssetId: productIndex === 11 ? null : iconAssetIds[productIndex]!,
      categoryId: productIndex === 23 ? null : categories[categoryIndex]!.id,
    };
  });
  if (licenses[1]) {
    await attachFiles(services, licenses[1]);
  }

  const changes: LocalChange[] = [
    ...categories.map(payload => ({
      type: 'category' as const,
      id: payload.id,
      payload,
    })),
    ...licenses.map(payload => ({
      type: 'license' as const,
      id: payload.id,
      payload,
    })),
    ...licenses.slice(0, RECENT_COUNT).map(({ id }, index) => ({
      type: 'licenseAccess' as const,
      id,
      payload: {
        id,
        lastOpenedAt: new Date(nowMs - index * 60_000).toISOString(),
      },
    })),
  ];
  const assets = [...new Set(licenses.flatMap(listAssetIds))].map(id => ({
    id,
    localPath: getRelativeAssetPath(id),
  }));
  await migrateDatabase(database);
  await database.runTransaction(async transaction => {
    await insertLocalAssets(transaction, assets);
    await writeLocalChanges(transaction, changes, services);
  });
}
