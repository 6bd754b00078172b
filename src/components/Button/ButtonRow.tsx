import { createContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from './styles';

export const ButtonRowContext = createContext(false);

interface ButtonRowProps {
  children: ReactNode;
}

/** Buttons share the width, and stack with the last on top when too wide. */
export function ButtonRow({ children }: ButtonRowProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <ButtonRowContext value={true}>{children}</ButtonRowContext>
    </View>
  );
}
