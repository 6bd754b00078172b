import { z } from 'zod';
import { LANGUAGES } from './language';
import { CURRENCIES } from './money';
import { SORT_ORDERS } from './sort';

export const MIN_LEAD_DAYS = 1;
export const MAX_LEAD_DAYS = 90;
export const AUTO_LOCK_MINUTES = [1, 5, 15, 60] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;

const leadDaysSchema = z.int().min(MIN_LEAD_DAYS).max(MAX_LEAD_DAYS);

/** Per device, and never synced. The password hash is in the keychain. */
export const settingsSchema = z.object({
  lockEnabled: z.boolean().default(false),
  biometricEnabled: z.boolean().default(false),
  autoLockMinutes: z.literal(AUTO_LOCK_MINUTES).nullable().default(5),
  expiryLeadDays: leadDaysSchema.default(14),
  updateLeadDays: leadDaysSchema.default(14),
  defaultCurrency: z.enum(CURRENCIES).default('USD'),
  viewMode: z.enum(['compact', 'standard']).default('standard'),
  sortOrder: z.enum(SORT_ORDERS).default('name'),
  appearance: z.enum(APPEARANCES).default('system'),
  /** Null follows the system. */
  language: z.enum(LANGUAGES).nullable().default(null),
  iconOfferAnswered: z.boolean().default(false),
});

export type Settings = z.infer<typeof settingsSchema>;
