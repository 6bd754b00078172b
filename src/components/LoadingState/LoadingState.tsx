import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../../styles/ThemeContext';
import { AppText } from '../AppText/AppText';
import { useStyles } from './styles';

interface LoadingStateProps {
  message?: string;
}

export function LoadingState({ message }: LoadingStateProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  return (
    <View
      accessible
      aria-busy
      aria-label={message ?? t('common.loading')}
      style={styles.container}>
      <ActivityIndicator size="large" color={colors.secondaryText} />
      {message ? (
        <AppText tone="secondary" style={styles.message}>
          {message}
        </AppText>
      ) : null}
    </View>
  );
}
