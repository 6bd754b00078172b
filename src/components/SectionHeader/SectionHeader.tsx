import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText/AppText';
import { useStyles } from './styles';

interface SectionHeaderProps {
  title: string;
  caption?: string;
  /** Controls at the trailing edge, usually pills. */
  action?: ReactNode;
}

export function SectionHeader({ title, caption, action }: SectionHeaderProps) {
  const styles = useStyles();
  return (
    <View style={[styles.header, !action && styles.withoutAction]}>
      <View style={styles.titles}>
        <AppText variant="section" style={styles.title}>
          {title}
        </AppText>
        {caption ? (
          <AppText variant="caption" tone="secondary">
            {caption}
          </AppText>
        ) : null}
      </View>
      {action && <View style={styles.actions}>{action}</View>}
    </View>
  );
}
