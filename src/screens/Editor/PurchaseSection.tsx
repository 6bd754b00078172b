import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card/Card';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { SwitchRow } from '../../components/SwitchRow/SwitchRow';
import { BILLING_PERIODS, LICENSE_TYPES } from '../../domain/license';
import type { LicenseForm } from '../../domain/licenseForm';
import { CURRENCIES } from '../../domain/money';
import { useFormatters } from '../../i18n/useFormatters';
import { FormDateField } from './FormDateField';
import { FormPickerField } from './FormPickerField';
import { FormTextField } from './FormTextField';
import { useStyles } from './styles';
import { useFieldWidths } from './useFieldWidths';

export function PurchaseSection() {
  const styles = useStyles();
  const widths = useFieldWidths();
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const [licenseType, currency] = useWatch<
    LicenseForm,
    ['licenseType', 'currency']
  >({ name: ['licenseType', 'currency'] });
  const { field: autoRenews } = useController<LicenseForm, 'autoRenews'>({
    name: 'autoRenews',
  });
  const isSubscription = licenseType === 'subscription';

  return (
    <>
      <SectionHeader title={t('editor.sections.purchase')} />
      <Card>
        <View style={styles.row}>
          <FormPickerField
            name="licenseType"
            values={LICENSE_TYPES}
            getLabel={type => t(`fields.licenseTypes.${type}`)}
            style={widths.wide}
          />
          {isSubscription && (
            <FormPickerField
              name="billingPeriod"
              values={BILLING_PERIODS}
              getLabel={period => t(`fields.billingPeriods.${period}`)}
              style={widths.wide}
            />
          )}
        </View>
        <View style={styles.row}>
          <FormTextField
            name="price"
            label={t('fields.price')}
            placeholder={formatAmount('0', currency)}
            inputMode="decimal"
            style={widths.medium}
          />
          <FormPickerField
            name="currency"
            values={CURRENCIES}
            getLabel={code => code}
            style={widths.narrow}
          />
        </View>
        <View style={styles.row}>
          <FormDateField name="purchaseDate" style={widths.date} />
          <FormDateField
            name="expiryDate"
            placeholder={isSubscription ? undefined : t('editor.neverExpires')}
            style={widths.date}
          />
        </View>
        {isSubscription && (
          <View style={styles.switchRow}>
            <SwitchRow
              title={t('fields.autoRenews')}
              subtitle={t('editor.autoRenewsHint')}
              value={autoRenews.value}
              onChange={autoRenews.onChange}
            />
          </View>
        )}
      </Card>
    </>
  );
}
