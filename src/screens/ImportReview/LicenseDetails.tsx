import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import type { License } from '../../domain/license';
import { describeLicense } from '../../i18n/describeLicense';
import { useFormatters } from '../../i18n/useFormatters';
import { useIsTextLarge } from '../../styles/layout';
import { useStyles } from './styles';

const MAX_VALUE_LINE_COUNT = 8;

interface LicenseDetailsProps {
  license: License;
  categoriesById: ReadonlyMap<string, { name: string }>;
}

/** Lists every field of a row as the import understood it. */
export function LicenseDetails({
  license,
  categoriesById,
}: LicenseDetailsProps) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const { t } = useTranslation();
  const formatters = useFormatters();
  const entries = describeLicense(license, { t, formatters, categoriesById });

  return (
    <View style={styles.details}>
      {entries
        .filter(entry => entry.id !== 'name')
        .map(({ id, label, text, isKey }) => (
          <View key={id} accessible style={!isTextLarge && styles.detail}>
            <AppText
              variant="caption"
              tone="secondary"
              style={!isTextLarge && styles.detailLabel}>
              {label}
            </AppText>
            <AppText
              variant={isKey ? 'mono' : 'caption'}
              numberOfLines={MAX_VALUE_LINE_COUNT}
              style={!isTextLarge && styles.detailValue}>
              {text}
            </AppText>
          </View>
        ))}
    </View>
  );
}
