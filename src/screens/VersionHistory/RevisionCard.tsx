import { isEqual } from 'es-toolkit/predicate';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Badge } from '../../components/Badge/Badge';
import { Button } from '../../components/Button/Button';
import { ButtonRow } from '../../components/Button/ButtonRow';
import { Card } from '../../components/Card/Card';
import { Pill } from '../../components/Pill/Pill';
import type { Revision } from '../../database/historyRepository';
import type { License } from '../../domain/license';
import { describeLicense } from '../../i18n/describeLicense';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppSelector } from '../../store/hooks';
import { selectCategoriesById } from '../../store/selectors/library';
import { compareEntries } from './compareEntries';
import { ComparisonRow } from './ComparisonRow';
import { useStyles } from './styles';

interface RevisionCardProps {
  revision: Revision;
  /** Undefined when the license is deleted. */
  current?: License;
  onRestore: () => void;
  onKeepCurrent: () => void;
}

export function RevisionCard({
  revision,
  current,
  onRestore,
  onKeepCurrent,
}: RevisionCardProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const formatters = useFormatters();
  const categoriesById = useAppSelector(selectCategoriesById);
  const context = { t, formatters, categoriesById };
  const comparisons = compareEntries(
    describeLicense(revision.license, context),
    current && describeLicense(current, context),
  );
  const isIdentical = isEqual(revision.license, current);
  const time = formatters.formatDateTime(revision.updatedAt);
  const restoreAction = {
    label: t('history.restore'),
    accessibilityLabel: t('history.restoreVersion', { time }),
    onPress: onRestore,
  };

  return (
    <Card hasSeparators>
      <View style={[styles.row, styles.cardHeader]}>
        <View style={styles.cardTitles}>
          {revision.isUnreviewedConflict && (
            <Badge
              tone="warning"
              label={t('history.needsReview')}
              style={styles.badge}
            />
          )}
          <AppText role="heading" variant="rowTitle">
            {time}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {t(`history.reasons.${revision.reason}`)}
          </AppText>
        </View>
        {!revision.isUnreviewedConflict && !isIdentical && (
          <Pill {...restoreAction} />
        )}
      </View>
      {comparisons.every(({ change }) => change === 'none') && (
        <View style={styles.row}>
          <AppText tone="secondary" style={styles.growing}>
            {t(isIdentical ? 'history.identical' : 'history.minorDifferences')}
          </AppText>
        </View>
      )}
      {comparisons.map(comparison => (
        <ComparisonRow key={comparison.id} comparison={comparison} />
      ))}
      {revision.isUnreviewedConflict && (
        <View style={styles.actions}>
          <ButtonRow>
            <Button
              variant="secondary"
              label={t(current ? 'history.keepCurrent' : 'history.keepDeleted')}
              onPress={onKeepCurrent}
            />
            {!isIdentical && <Button {...restoreAction} />}
          </ButtonRow>
        </View>
      )}
    </Card>
  );
}
