import { memoize } from 'es-toolkit/function';
import { BILLING_PERIODS, type BillingPeriod } from '../../domain/license';
import {
  parseBilling,
  parseBoolean,
  parseUpdateMode,
  type Billing,
} from './keywords';
import type { FieldColumns } from './mapColumns';
import type { AskQuestion } from './questions';
import type { RowDraft } from './RowDraft';

function toBillingPeriod(billing: Billing | null): BillingPeriod | null {
  return billing === 'monthly' || billing === 'yearly' ? billing : null;
}

/**
 * Returns a function that sets the type, the billing period, the renewal and
 * the update mode of a draft whose dates are already set.
 */
export function createTermsReader(
  columns: FieldColumns,
  askQuestion: AskQuestion,
): (draft: RowDraft) => void {
  const parseBillingCell = memoize(parseBilling);
  const parseBooleanCell = memoize(parseBoolean);
  const parseUpdateModeCell = memoize(parseUpdateMode);
  const hasBillingColumn = Boolean(
    columns.licenseType ?? columns.billingPeriod,
  );
  const billingOfAllRows = hasBillingColumn
    ? null
    : askQuestion({
        id: 'licenseType',
        kind: 'licenseType',
        choices: ['oneTime', ...BILLING_PERIODS],
        answer: 'oneTime',
      });

  return draft => {
    const { license } = draft;
    const type = draft.parseCell(columns.licenseType, parseBillingCell);
    const period = draft.parseCell(columns.billingPeriod, parseBillingCell);
    const autoRenews =
      draft.parseCell(columns.autoRenews, parseBooleanCell) ?? false;
    const impliedBilling = autoRenews ? 'subscription' : 'oneTime';
    const billing =
      type ?? period ?? toBillingPeriod(billingOfAllRows) ?? impliedBilling;
    license.billingPeriod = toBillingPeriod(period) ?? toBillingPeriod(billing);
    if (billing !== 'oneTime') {
      license.licenseType = 'subscription';
      license.billingPeriod ??= askQuestion({
        id: 'billingPeriod',
        kind: 'billingPeriod',
        choices: BILLING_PERIODS,
        answer: 'yearly',
      });
    }

    if (autoRenews && !license.expiryDate) {
      draft.keepCell(columns.autoRenews, 'dateMissing');
    } else {
      license.autoRenews = autoRenews;
    }

    const updateMode = draft.parseCell(columns.updateMode, parseUpdateModeCell);
    if (updateMode === 'untilDate' && !license.updatesUntil) {
      draft.keepCell(columns.updateMode, 'dateMissing');
    } else if (updateMode) {
      license.updateMode = updateMode;
    }
  };
}
