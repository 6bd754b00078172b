import type { ComponentProps } from 'react';
import { ScrollView } from 'react-native';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { useStyles } from './styles';

/** Fills the viewer's area, and scrolls when large text overflows it. */
export function PreviewNotice(props: ComponentProps<typeof EmptyState>) {
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.notice}>
      <EmptyState {...props} />
    </ScrollView>
  );
}
