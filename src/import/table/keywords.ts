import { foldText } from '../../domain/foldText';
import type {
  BillingPeriod,
  LicenseType,
  UpdateMode,
} from '../../domain/license';

const FULL_WIDTH_CHARACTER = /[\uff00-\uffef]/;
const PLACEHOLDER = /^(n\/?a|#n\/a|n\.a\.|none|null|never|[-–—]+)$/i;

/** Chinese and Japanese keyboards type digits and letters at full width. */
export function toHalfWidth(text: string): string {
  return FULL_WIDTH_CHARACTER.test(text) ? text.normalize('NFKC') : text;
}

/** Drops case, accents, spaces and punctuation: `One-time` is `onetime`. */
export function normalizeKeyword(text: string): string {
  return foldText(toHalfWidth(text)).replace(
    /[^a-z0-9\u0400-\u04ff\u4e00-\u9fff]/g,
    '',
  );
}

/** Returns a parser that gives the value whose list of keywords has the text. */
function createKeywordParser<Value>(entries: [Value, string][]) {
  const valuesByKeyword = new Map(
    entries.flatMap(([value, keywords]) =>
      keywords.split(' ').map(keyword => [keyword, value] as const),
    ),
  );
  return (text: string) => valuesByKeyword.get(normalizeKeyword(text));
}

const ONE_TIME =
  'onetime onetimepurchase oneoff once perpetual lifetime permanent purchase';
const MONTHLY = 'monthly month permonth everymonth 1month monthlysubscription';
const YEARLY =
  'yearly year peryear everyyear 1year 12months annual annually yearlysubscription annualsubscription';

/** A column of license types and one of periods may hold any of these. */
export type Billing = LicenseType | BillingPeriod;

export const parseBilling = createKeywordParser<Billing>([
  ['oneTime', ONE_TIME],
  ['subscription', 'subscription recurring'],
  ['monthly', MONTHLY],
  ['yearly', YEARLY],
]);

export const parseUpdateMode = createKeywordParser<UpdateMode>([
  ['lifetime', 'lifetime forever unlimited perpetual'],
  ['untilDate', 'untildate untiladate'],
  ['none', 'none no notincluded'],
]);

export const parseBoolean = createKeywordParser([
  [true, 'true yes y 1 x automatic'],
  [false, 'false no n 0 manual'],
]);

export const parseItemType = createKeywordParser([
  ['license', 'softwarelicense softwarelicence license licence software'],
  [
    'secret',
    'login password creditcard card securenote note identity bankaccount',
  ],
]);

/** Matches what people type in a cell to say that it has no value. */
export function isPlaceholder(text: string): boolean {
  return PLACEHOLDER.test(text);
}
