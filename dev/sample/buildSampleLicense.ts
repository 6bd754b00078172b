import {
  addCalendarDays,
  type CalendarDate,
} from '../../src/domain/calendarDate';
import { createBlankLicense, type License } from '../../src/domain/license';
import { createRandom } from './createRandom';
import { SAMPLE_EDITIONS, SAMPLE_PRODUCTS } from './sampleProducts';

/** Days from today to the expiry, by product index. The rest never expire. */
const EXPIRY_OFFSETS: Record<number, number> = {
  1: 10,
  2: 3,
  5: -20,
  7: 210,
  12: 95,
  18: 18,
  20: 150,
  22: 25,
};
const MONTHLY_PRODUCTS = [2, 18, 22];
const AUTO_RENEWING_PRODUCTS = [7, 18, 22];
const UPDATE_OFFSETS: Record<number, number> = { 0: 240, 6: 9, 9: 23, 15: -60 };
const KEY_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ0123456789';

export function buildSampleLicense(
  index: number,
  today: CalendarDate,
  createUuid: () => string,
): License {
  const getInteger = createRandom((index + 1) * 104729);
  const productIndex = index % SAMPLE_PRODUCTS.length;
  const round = Math.floor(index / SAMPLE_PRODUCTS.length);
  const [productName, vendor] = SAMPLE_PRODUCTS[productIndex]!;
  const editionRound = Math.floor(round / SAMPLE_EDITIONS.length);
  const dayShift = round === 0 ? 0 : 40 + getInteger(120);
  const getDate = (offset: number | undefined) =>
    offset === undefined ? null : addCalendarDays(today, offset + dayShift);
  const buildKeyGroup = () =>
    Array.from(
      { length: 4 },
      () => KEY_ALPHABET[getInteger(KEY_ALPHABET.length)],
    ).join('');

  const purchaseDate = addCalendarDays(today, -(355 + getInteger(900)));
  const expiryDate = getDate(EXPIRY_OFFSETS[productIndex]);
  const updatesUntil = getDate(UPDATE_OFFSETS[productIndex]);
  const isMonthly = MONTHLY_PRODUCTS.includes(productIndex);
  const currency = index % 16 === 13 ? 'JPY' : index % 4 === 3 ? 'EUR' : 'USD';
  const amount = isMonthly ? 4 + getInteger(12) : 19 + 10 * getInteger(12);
  const keyLabels = index % 6 === 1 ? ['Studio Mac', 'Laptop'] : [null];

  return {
    ...createBlankLicense(createUuid(), `${purchaseDate}T12:00:00.000Z`),
    name: `${productName}${SAMPLE_EDITIONS[round % SAMPLE_EDITIONS.length]}${editionRound > 0 ? ` ${editionRound + 1}` : ''}`,
    vendor,
    version: `${1 + getInteger(9)}.${getInteger(10)}`,
    purchaseDate,
    price: currency === 'JPY' ? `${amount}00` : `${amount}.00`,
    currency,
    expiryDate,
    ...(expiryDate && {
      licenseType: 'subscription',
      billingPeriod: isMonthly ? 'monthly' : 'yearly',
      autoRenews: AUTO_RENEWING_PRODUCTS.includes(productIndex),
    }),
    updateMode: updatesUntil ? 'untilDate' : 'lifetime',
    updatesUntil,
    licenseeName: 'Robin Okafor',
    licenseeEmail: 'robin@example.com',
    orderNumber: `A-${200000 + getInteger(99999)}`,
    websiteUrl: index % 2 === 1 ? 'https://example.com/account' : null,
    notes:
      index % 3 === 1
        ? 'Two seats. Deactivate the old Mac before moving one.'
        : null,
    keys: keyLabels.map(label => ({
      id: createUuid(),
      label,
      keyValue: Array.from({ length: 4 }, buildKeyGroup).join('-'),
      file: null,
    })),
    customFields:
      index % 6 === 1
        ? [
            {
              id: createUuid(),
              label: 'Seats',
              type: 'number',
              value: '2',
              file: null,
            },
          ]
        : [],
  };
}
