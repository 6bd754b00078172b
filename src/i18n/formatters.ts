import { memoize } from 'es-toolkit/function';
import type { CalendarDate } from '../domain/calendarDate';
import { getFractionDigitCount, type Currency } from '../domain/money';
import { getI18n } from './getI18n';

const DATE_STYLES = {
  full: { year: 'numeric', month: 'short', day: 'numeric' },
  monthAndYear: { year: 'numeric', month: 'long' },
  month: { month: 'short' },
  narrowMonth: { month: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

function createFormatters(locale: string) {
  const { t } = getI18n(locale);
  const numberFormat = new Intl.NumberFormat(locale, {
    maximumFractionDigits: 1,
  });
  const getDateFormat = memoize(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(locale, {
        ...DATE_STYLES[style],
        timeZone: 'UTC',
      }),
  );
  const createMoneyFormat = (
    currency: Currency,
    options: Intl.NumberFormatOptions,
  ) =>
    new Intl.NumberFormat(locale, {
      ...options,
      minimumFractionDigits: getFractionDigitCount(currency),
      maximumFractionDigits: getFractionDigitCount(currency),
    });
  const getMoneyFormat = memoize((currency: Currency) =>
    createMoneyFormat(currency, { style: 'currency', currency }),
  );
  const getAmountFormat = memoize((currency: Currency) =>
    createMoneyFormat(currency, {}),
  );

  return {
    locale,
    decimalSeparator: numberFormat.format(0.5).charAt(1),
    formatNumber: (value: number) => numberFormat.format(value),
    formatDate: (date: CalendarDate, style: DateStyle = 'full') =>
      getDateFormat(style).format(new Date(`${date}T00:00:00Z`)),
    // Not cached: an instance keeps the time zone that it was created in.
    formatDateTime: (timeMs: number) =>
      new Intl.DateTimeFormat(locale, {
        ...DATE_STYLES.full,
        hour: 'numeric',
        minute: '2-digit',
      }).format(timeMs),
    /** Formats a decimal string with the currency's symbol. */
    formatMoney: (amount: string, currency: Currency) =>
      getMoneyFormat(currency).format(Number(amount)),
    /** Formats a decimal string with the currency's precision and no symbol. */
    formatAmount: (amount: string, currency: Currency) =>
      getAmountFormat(currency).format(Number(amount)),
    formatFileSize(sizeBytes: number): string {
      if (sizeBytes < 1000) {
        return t('shell.fileSize.bytes', { count: sizeBytes });
      }
      const kilobytes = Math.round(sizeBytes / 1000);
      return kilobytes < 1000
        ? t('shell.fileSize.kilobytes', { size: kilobytes })
        : t('shell.fileSize.megabytes', {
            size: numberFormat.format(sizeBytes / 1_000_000),
          });
    },
  };
}

export type Formatters = ReturnType<typeof createFormatters>;

export const getFormatters = memoize(createFormatters);
