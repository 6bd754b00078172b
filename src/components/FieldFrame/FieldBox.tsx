import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from './styles';

interface FieldBoxProps {
  isActive: boolean;
  isInvalid: boolean;
  children: ReactNode;
}

export function FieldBox({ isActive, isInvalid, children }: FieldBoxProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.box,
        isActive && styles.activeBox,
        isInvalid && styles.invalidBox,
      ]}>
      {children}
    </View>
  );
}
