import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Banner } from '../../components/Banner/Banner';
import { useFormatters } from '../../i18n/useFormatters';
import type { RowCounts } from '../../import/summarizeRows';
import { useTheme } from '../../styles/ThemeContext';
import { useStyles } from './styles';

interface SummaryTilesProps {
  counts: RowCounts;
  isCommitted?: boolean;
}

export function SummaryTiles({ counts, isCommitted }: SummaryTilesProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { formatNumber } = useFormatters();
  const { importedCount, duplicateCount, errorCount, otherItemCount } = counts;
  const tiles = [
    {
      count: importedCount,
      label: t(`transfer.tiles.${isCommitted ? 'imported' : 'toImport'}`),
      tone: 'success',
    },
    {
      count: duplicateCount,
      label: t('transfer.tiles.duplicates', { count: duplicateCount }),
      tone: 'warning',
    },
    {
      count: errorCount,
      label: t('transfer.tiles.errors', { count: errorCount }),
      tone: 'danger',
    },
  ] as const;

  return (
    <>
      <View style={styles.tiles}>
        {tiles.map(tile => {
          const tone = tile.count > 0 ? tile.tone : 'neutral';
          const figure = formatNumber(tile.count);
          return (
            <View
              key={tile.tone}
              accessible
              aria-label={[tile.label, figure].join(', ')}
              style={[styles.tile, { backgroundColor: tones[tone].fill }]}>
              <AppText variant="heading" role="none" tone={tone}>
                {figure}
              </AppText>
              <AppText variant="label" tone={tone}>
                {tile.label}
              </AppText>
            </View>
          );
        })}
      </View>
      {otherItemCount > 0 && (
        <Banner
          tone="info"
          message={t('transfer.review.otherItems', { count: otherItemCount })}
        />
      )}
    </>
  );
}
