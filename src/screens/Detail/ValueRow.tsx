import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import { faClone } from '@fortawesome/free-regular-svg-icons/faClone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Icon } from '../../components/Icon/Icon';
import { Touchable } from '../../components/Touchable/Touchable';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useCopyText } from '../../hooks/useCopyText';
import { useServices } from '../../services/ServicesContext';
import { useStyles } from './styles';

interface ValueRowProps {
  label: string;
  value: string;
  /** What a press does with the value. Without it the row is static. */
  action?: 'copy' | 'open';
}

export function ValueRow({ label, value, action }: ValueRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { urlOpener } = useServices();
  const runAction = useActionRunner();
  const copyText = useCopyText();
  const isLink = action === 'open';

  if (!action) {
    return (
      <View accessible style={[styles.valueRow, styles.staticRow]}>
        <AppText tone="secondary">{label}</AppText>
        <AppText variant="bodyStrong">{value}</AppText>
      </View>
    );
  }
  return (
    <Touchable
      role={isLink ? 'link' : 'button'}
      label={`${label}, ${value}`}
      accessibilityHint={isLink ? undefined : t('common.copy')}
      feedback="highlight"
      onPress={() =>
        isLink
          ? runAction('openUrl', () => urlOpener.openUrl(value))
          : copyText(value)
      }
      onLongPress={() => copyText(value)}
      style={styles.valueRow}>
      <View style={styles.valueText}>
        <AppText variant="caption" tone="secondary">
          {label}
        </AppText>
        <AppText variant="bodyStrong" tone={isLink ? 'info' : 'primary'}>
          {value}
        </AppText>
      </View>
      <View style={styles.valueIcon}>
        <Icon
          icon={isLink ? faArrowUpRightFromSquare : faClone}
          size={14}
          tone="secondary"
        />
      </View>
    </Touchable>
  );
}
