import type { IconDefinition } from '@fortawesome/free-solid-svg-icons';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { IconTile } from '../../components/IconTile/IconTile';
import { useStyles } from './styles';

interface PasswordStepProps {
  icon: IconDefinition;
  message: string;
  children: ReactNode;
}

export function PasswordStep({ icon, message, children }: PasswordStepProps) {
  const styles = useStyles();
  return (
    <View style={styles.column}>
      <View style={styles.introduction}>
        <IconTile icon={icon} color="lavender" size={48} />
        <AppText tone="secondary" style={styles.message}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

export interface PasswordFlowProps {
  onFinish: (message: string, tone?: 'danger') => void;
}
