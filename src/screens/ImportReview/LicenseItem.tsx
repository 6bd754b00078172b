import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useRecyclingState } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Icon } from '../../components/Icon/Icon';
import { Pill } from '../../components/Pill/Pill';
import { Touchable } from '../../components/Touchable/Touchable';
import { useFormatters } from '../../i18n/useFormatters';
import { isDuplicate, type ClassifiedRow } from '../../import/classifyRows';
import { LicenseDetails } from './LicenseDetails';
import { RowSummary } from './RowSummary';
import { useStyles } from './styles';

const MAX_QUOTED_LENGTH = 60;

function shortenText(text: string): string {
  return text.length > MAX_QUOTED_LENGTH
    ? `${[...text].slice(0, MAX_QUOTED_LENGTH).join('')}…`
    : text;
}

interface LicenseItemProps {
  item: ClassifiedRow;
  categoriesById: ReadonlyMap<string, { name: string }>;
  isImported: boolean;
  /** Absent once the import is committed. */
  onToggleDuplicate?: () => void;
}

export function LicenseItem({
  item: { row, status },
  categoriesById,
  isImported,
  onToggleDuplicate,
}: LicenseItemProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { rowNumber, license } = row;
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [rowNumber]);
  const isCommitted = !onToggleDuplicate;

  const facts = [
    t('transfer.row.numbered', { rowNumber }),
    ...(status === 'new'
      ? [
          license.categoryId && categoriesById.get(license.categoryId)?.name,
          license.price &&
            license.currency &&
            formatMoney(license.price, license.currency),
        ]
      : [t(`transfer.reasons.${status}`)]),
  ];
  const subtitle = facts.filter(Boolean).join(' · ');
  const warnings = row.warnings.map(({ code, label, value }) =>
    t(`transfer.warnings.${code}`, {
      label,
      value: shortenText(value ?? ''),
    }),
  );

  function getBadgeKey() {
    if (isCommitted) {
      return isImported ? 'imported' : 'skipped';
    }
    if (status === 'duplicate' || status === 'duplicateInFile') {
      return isImported ? 'new' : 'duplicate';
    }
    return status;
  }
  const badge = t(`transfer.badges.${getBadgeKey()}`);

  return (
    <>
      <Touchable
        label={[license.name, subtitle, badge, ...warnings].join(', ')}
        aria-expanded={isExpanded}
        feedback="highlight"
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}>
        <RowSummary
          title={license.name}
          subtitle={subtitle}
          badge={badge}
          isExpanded={isExpanded}
          tone={isImported ? 'success' : 'warning'}
        />
        {warnings.map((warning, index) => (
          <View key={index} style={styles.warning}>
            <View style={styles.warningIcon}>
              <Icon icon={faTriangleExclamation} size={12} tone="warning" />
            </View>
            <AppText variant="caption" tone="warning" style={styles.rowText}>
              {warning}
            </AppText>
          </View>
        ))}
      </Touchable>
      {isExpanded && (
        <View style={styles.rowExtra}>
          <LicenseDetails license={license} categoriesById={categoriesById} />
        </View>
      )}
      {isDuplicate(status) && onToggleDuplicate && (
        <View style={styles.rowAction}>
          <Pill
            size="small"
            icon={isImported ? faCheck : faPlus}
            label={t('transfer.row.importAnyway')}
            accessibilityLabel={t('transfer.row.importRowAnyway', {
              rowNumber,
            })}
            isSelected={isImported}
            onPress={onToggleDuplicate}
          />
        </View>
      )}
    </>
  );
}
