import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { createBlankLicense, type License } from '../../domain/license';
import { createLicenseForm, type LicenseForm } from '../../domain/licenseForm';
import { createLicenseFormSchema } from '../../domain/licenseFormSchema';
import { useFormatters } from '../../i18n/useFormatters';
import { useServices } from '../../services/ServicesContext';
import { useAppStore } from '../../store/hooks';
import { selectLicense } from '../../store/selectors/library';
import { selectScope } from '../../store/selectors/list';
import { selectToday } from '../../store/selectors/session';

/** Reads the license once, so that a synced change never discards typing. */
export function useLicenseForm(licenseId: string | undefined) {
  const store = useAppStore();
  const { clock, createUuid } = useServices();
  const { decimalSeparator } = useFormatters();

  const [{ baseline, initialForm, resolver, isNew }] = useState(() => {
    const state = store.getState();
    const scope = selectScope(state);
    const storedLicense = licenseId && selectLicense(state, licenseId);
    const baseline = storedLicense || {
      ...createBlankLicense(
        createUuid(),
        new Date(clock.getTimeMs()).toISOString(),
      ),
      categoryId: scope.kind === 'category' ? scope.categoryId : null,
    };
    const initialForm = createLicenseForm(baseline, {
      today: selectToday(state),
      defaultCurrency: state.settings.defaultCurrency,
      decimalSeparator,
      createUuid,
    });
    const resolver = zodResolver(
      createLicenseFormSchema({ baseline, initialForm, decimalSeparator }),
    );
    return { baseline, initialForm, resolver, isNew: !storedLicense };
  });

  const form = useForm<LicenseForm, unknown, License>({
    defaultValues: initialForm,
    resolver,
    shouldFocusError: false,
  });
  const { subscribe, trigger } = form;
  const { isSubmitted } = form.formState;

  // Rules span fields, so after a failed save each change rechecks all of them.
  useEffect(() => {
    if (isSubmitted) {
      return subscribe({
        formState: { values: true },
        callback: () => trigger(),
      });
    }
  }, [isSubmitted, subscribe, trigger]);

  return { form, baseline, isNew };
}
