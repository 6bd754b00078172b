import { z } from 'zod';
import { LANGUAGES } from './language';
import { CURRENCIES } from './money';
import { SORT_ORDERS } from './sort';

export const MIN_LEAD_DAYS = 1;
export const MAX_LEAD_DAYS = 90;
export const AUTO_LOCK_MINUTES = [1, 5, 15, 60] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;

const leadDaysSchema = z.int().min(MIN_LEAD_DAYS).max(MAX_LEAD_DAYS);

/**
 * Per device, and never synced. The password hash is in the keychain. A value
 * that this release does not know reads as the default, except that an unknown
 * lock setting fails, since its default would turn the lock off.
 */
export const settingsSchema = z.object({
  lockEnabled: z.boolean().default(false),
  biometricEnabled: z.boolean().default(false),
  autoLockMinutes: z.literal(AUTO_LOCK_MINUTES).nullable().catch(5),
  expiryLeadDays: leadDaysSchema.catch(14),
  updateLeadDays: leadDaysSchema.catch(14),
  defaultCurrency: z.enum(CURRENCIES).catch('USD'),
  viewMode: z.enum(['compact', 'standard']).catch('standard'),
  sortOrder: z.enum(SORT_ORDERS).catch('name'),
  appearance: z.enum(APPEARANCES).catch('system'),
  /** Null follows the system. */
  language: z.enum(LANGUAGES).nullable().catch(null),
  iconOfferAnswered: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;
