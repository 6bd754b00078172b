import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useStyles } from './styles';

interface HorizontalStripProps {
  children: ReactNode;
}

export function HorizontalStrip({ children }: HorizontalStripProps) {
  const styles = useStyles();
  return (
    // A second view with scrollsToTop would disable the status bar tap.
    <ScrollView
      horizontal
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.strip}>
      {children}
    </ScrollView>
  );
}
