import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../../styles/ThemeContext';
import { AppText } from '../AppText/AppText';
import { Card } from '../Card/Card';
import { Pill } from '../Pill/Pill';
import { ProgressBar } from '../ProgressBar/ProgressBar';
import { useAnnouncement } from '../useAnnouncement';
import { useStyles } from './styles';

interface TaskProgressProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  onCancel: () => void;
}

export function TaskProgress({ label, progress, onCancel }: TaskProgressProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  useAnnouncement(label);
  return (
    <Card>
      <View style={styles.row}>
        <ActivityIndicator aria-hidden color={colors.secondaryText} />
        <AppText variant="rowTitle" style={styles.label}>
          {label}
        </AppText>
        <Pill label={t('common.cancel')} onPress={onCancel} />
      </View>
      <ProgressBar label={label} progress={progress} />
    </Card>
  );
}
