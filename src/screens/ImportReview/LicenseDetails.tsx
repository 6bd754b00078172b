import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { listLicenseFiles, type License } from '../../domain/license';
import { useFormatters } from '../../i18n/useFormatters';
import { useStyles } from './styles';

const MAX_VALUE_LINE_COUNT = 8;

interface LicenseDetailsProps {
  license: License;
  categoryName: string | undefined;
}

interface Detail {
  label: string;
  value: string | null | undefined | false;
  isKey?: boolean;
}

/** Lists every field of a row as the import understood it. */
export function LicenseDetails({ license, categoryName }: LicenseDetailsProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const { price, currency, billingPeriod, updateMode } = license;

  const details: Detail[] = [
    ...license.keys.map(({ label, keyValue }, index) => ({
      label: label ?? t('fields.numberedKey', { position: index + 1 }),
      value: keyValue,
      isKey: true,
    })),
    { label: t('fields.category'), value: categoryName },
    {
      label: t('fields.price'),
      value: price && currency && formatMoney(price, currency),
    },
    {
      label: t('fields.licenseType'),
      value: t(`fields.licenseTypes.${license.licenseType}`),
    },
    {
      label: t('fields.billingPeriod'),
      value: billingPeriod && t(`fields.billingPeriods.${billingPeriod}`),
    },
    {
      label: t('fields.autoRenews'),
      value: license.autoRenews && t('transfer.row.yes'),
    },
    {
      label: t('fields.updateMode'),
      value: updateMode === 'lifetime' && t('fields.updateModes.lifetime'),
    },
    ...(['purchaseDate', 'expiryDate', 'updatesUntil'] as const).map(field => ({
      label: t(`fields.${field}`),
      value: license[field] && formatDate(license[field]),
    })),
    ...(
      [
        'vendor',
        'version',
        'licenseeName',
        'licenseeEmail',
        'orderNumber',
        'websiteUrl',
        'notes',
      ] as const
    ).map(field => ({ label: t(`fields.${field}`), value: license[field] })),
    ...license.customFields,
    {
      label: t('fields.attachments'),
      value: listLicenseFiles(license)
        .map(file => file.title)
        .join('\n'),
    },
  ];

  return (
    <View style={styles.details}>
      {details
        .filter(detail => detail.value)
        .map(({ label, value, isKey }, index) => (
          <View key={index} accessible style={styles.detail}>
            <AppText
              variant="caption"
              tone="secondary"
              style={styles.detailLabel}>
              {label}
            </AppText>
            <AppText
              variant={isKey ? 'mono' : 'caption'}
              numberOfLines={MAX_VALUE_LINE_COUNT}
              style={styles.detailValue}>
              {value}
            </AppText>
          </View>
        ))}
    </View>
  );
}
