import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card/Card';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import type { License } from '../../domain/license';
import { useFormatters } from '../../i18n/useFormatters';
import { ValueRow } from './ValueRow';

export function PurchaseSection({ license }: { license: License }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const { price, currency, licenseType, purchaseDate } = license;
  const billingPeriod =
    licenseType === 'subscription' ? license.billingPeriod : null;
  const amount = price && currency && formatMoney(price, currency);

  return (
    <>
      <SectionHeader title={t('detail.purchase')} />
      <Card hasSeparators>
        <ValueRow
          label={t('fields.licenseType')}
          value={t(`fields.licenseTypes.${licenseType}`)}
        />
        {amount && (
          <ValueRow
            label={t('fields.price')}
            value={
              billingPeriod
                ? t(`detail.recurringPrice.${billingPeriod}`, { amount })
                : amount
            }
          />
        )}
        {!amount && billingPeriod && (
          <ValueRow
            label={t('fields.billingPeriod')}
            value={t(`fields.billingPeriods.${billingPeriod}`)}
          />
        )}
        {purchaseDate && (
          <ValueRow
            label={t('fields.purchaseDate')}
            value={formatDate(purchaseDate)}
          />
        )}
      </Card>
    </>
  );
}
