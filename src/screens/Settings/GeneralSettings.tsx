import { faCircleHalfStroke } from '@fortawesome/free-solid-svg-icons/faCircleHalfStroke';
import { faCoins } from '@fortawesome/free-solid-svg-icons/faCoins';
import { faGlobe } from '@fortawesome/free-solid-svg-icons/faGlobe';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card/Card';
import { IconTile } from '../../components/IconTile/IconTile';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { LANGUAGES } from '../../domain/language';
import { CURRENCIES } from '../../domain/money';
import { APPEARANCES } from '../../domain/settings';
import { LANGUAGE_NAMES } from './languageNames';
import { OptionRow } from './OptionRow';
import { useSetting } from './useSetting';

export function GeneralSettings() {
  const { t } = useTranslation();
  const defaultCurrency = useSetting('defaultCurrency');
  const language = useSetting('language');
  const appearance = useSetting('appearance');

  return (
    <>
      <SectionHeader title={t('settings.general')} />
      <Card hasSeparators>
        <OptionRow
          title={t('settings.defaultCurrency')}
          leading={<IconTile icon={faCoins} color="lime" />}
          presentation="picker"
          options={CURRENCIES.map(value => ({ value, label: value }))}
          {...defaultCurrency}
        />
        <OptionRow
          title={t('settings.language')}
          leading={<IconTile icon={faGlobe} color="cyan" />}
          options={[
            { value: null, label: t('settings.systemLanguage') },
            ...LANGUAGES.map(value => ({
              value,
              label: LANGUAGE_NAMES[value],
            })),
          ]}
          {...language}
        />
        <OptionRow
          title={t('settings.appearance')}
          leading={<IconTile icon={faCircleHalfStroke} color="lavender" />}
          options={APPEARANCES.map(value => ({
            value,
            label: t(`settings.appearances.${value}`),
          }))}
          {...appearance}
        />
      </Card>
    </>
  );
}
