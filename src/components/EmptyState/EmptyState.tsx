import type { IconDefinition } from '@fortawesome/free-solid-svg-icons';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { StatusTone } from '../../styles/colors';
import { AppText } from '../AppText/AppText';
import { IconTile } from '../IconTile/IconTile';
import { useStyles } from './styles';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconDefinition;
  tone?: StatusTone;
  illustration?: ReactNode;
  /** Buttons, which are stacked at full width. */
  actions?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  tone = 'info',
  illustration,
  actions,
}: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.picture}>
        {illustration}
        {icon && <IconTile icon={icon} tone={tone} size={72} />}
      </View>
      <AppText variant="heading" style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText tone="secondary" style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}
