import { findDeletedPayloads } from '../../database/historyRepository';
import { findPayloads } from '../../database/recordRepository';
import { CodedError } from '../../domain/errors';
import { assertValidLicense, type License } from '../../domain/license';
import { applyLicenseEdit, type LicenseEdit } from '../../domain/licenseEdit';
import type { RenewalFields } from '../../domain/renewal';
import { logFailure } from '../../services/logFailure';
import { selectAccessesNewestFirst } from '../selectors/library';
import { selectToday } from '../selectors/session';
import type { AppThunk } from '../store';
import { commitLocalChanges } from './commitLocalChanges';

/** Creates or edits a license, and brings back one deleted in the meantime. */
export function saveLicense(edit: LicenseEdit): AppThunk<Promise<void>> {
  return (dispatch, getState, { clock }) =>
    dispatch(
      commitLocalChanges(async transaction => {
        const { id } = edit.edited;
        const [live] = await findPayloads(transaction, 'license', [id]);
        const [current = edit.baseline] = live
          ? [live]
          : await findDeletedPayloads(transaction, [id], clock.getTimeMs());
        const { license, isConflict } = applyLicenseEdit(
          current,
          edit,
          selectToday(getState()),
        );
        assertValidLicense(license);
        return [{ type: 'license', id, payload: license, isConflict }];
      }),
    );
}

/** Sets fields on the live licenses of `licenseIds`. They must stay valid. */
export function updateLicenses(
  licenseIds: readonly string[],
  getFields: (license: License) => Partial<License>,
): AppThunk<Promise<void>> {
  return commitLocalChanges(async transaction => {
    const licenses = await findPayloads(transaction, 'license', licenseIds);
    return licenses.map(license => ({
      type: 'license',
      id: license.id,
      payload: { ...license, ...getFields(license) },
    }));
  });
}

export function deleteLicenses(
  licenseIds: readonly string[],
): AppThunk<Promise<void>> {
  return commitLocalChanges(() =>
    licenseIds.map(id => ({ type: 'license', id, payload: null })),
  );
}

/** Rejects when the expiry is no longer `expected`, since it is then newer. */
export function replaceExpiry(
  licenseId: string,
  expected: RenewalFields,
  { expiryDate, renewalAnchorDay }: RenewalFields,
): AppThunk<Promise<void>> {
  return updateLicenses([licenseId], license => {
    if (license.expiryDate !== expected.expiryDate) {
      throw new CodedError(
        'expiryChanged',
        `expiryDate of license ${licenseId} is not the expected one`,
      );
    }
    const fields = { expiryDate, renewalAnchorDay };
    assertValidLicense({ ...license, ...fields });
    return fields;
  });
}

/** A failure is only logged: it must not keep the user from reading a key. */
export function recordLicenseAccess(id: string): AppThunk<Promise<void>> {
  return (dispatch, getState, { clock, logger }) => {
    // Another device's clock may be ahead, and this view must still be first.
    const [latest] = selectAccessesNewestFirst(getState());
    const timeMs = Math.max(
      clock.getTimeMs(),
      latest ? Date.parse(latest.lastOpenedAt) + 1 : 0,
    );
    const payload = { id, lastOpenedAt: new Date(timeMs).toISOString() };
    return dispatch(
      commitLocalChanges(() => [{ type: 'licenseAccess', id, payload }]),
    ).catch(error => logFailure(logger, 'recordLicenseAccess', error, id));
  };
}
