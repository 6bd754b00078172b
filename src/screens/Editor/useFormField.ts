import { useContext, useEffect, useRef } from 'react';
import { useController, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import type { LicenseForm } from '../../domain/licenseForm';
import { MAX_KEY_LENGTH, MAX_NAME_LENGTH } from '../../domain/limits';
import { InvalidViewsContext } from './useErrorScroll';

/** The issue codes of `licenseSchema` that the editor's controls can cause. */
const ISSUE_CODES = [
  'nameRequired',
  'nameTooLong',
  'keyRequired',
  'keyTooLong',
  'priceInvalid',
  'priceTooPrecise',
  'expiryBeforePurchase',
  'renewalDateRequired',
  'updatesUntilRequired',
  'labelRequired',
  'numberInvalid',
  'urlInvalid',
] as const;

/** `viewRef` goes on the view to scroll to when the field is invalid. */
export function useFormField<Name extends FieldPath<LicenseForm>>(name: Name) {
  const { t } = useTranslation();
  const { field, fieldState } = useController<LicenseForm, Name>({ name });
  const invalidViews = useContext(InvalidViewsContext);
  const viewRef = useRef<View>(null);
  const isInvalid = fieldState.invalid;

  useEffect(() => {
    const view = viewRef.current;
    if (isInvalid && view) {
      invalidViews?.add(view);
      return () => void invalidViews?.delete(view);
    }
  }, [invalidViews, isInvalid]);

  const issueCode = ISSUE_CODES.find(
    code => code === fieldState.error?.message,
  );
  const error = isInvalid
    ? t(`editor.errors.${issueCode ?? 'unknown'}`, {
        maxKeyLength: MAX_KEY_LENGTH,
        maxNameLength: MAX_NAME_LENGTH,
      })
    : undefined;
  return { field, error, viewRef };
}
