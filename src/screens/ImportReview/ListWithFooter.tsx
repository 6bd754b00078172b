import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ListScreen } from '../../components/ListScreen/ListScreen';
import { useTheme } from '../../styles/ThemeContext';
import { useStyles } from './styles';

type ListWithFooterProps<Item> = ComponentProps<typeof ListScreen<Item>> & {
  /** Stays in place below the list. */
  footer: ReactNode;
};

export function ListWithFooter<Item>({
  footer,
  ...listProps
}: ListWithFooterProps<Item>) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  return (
    <View style={styles.screen}>
      <ListScreen isGrouped {...listProps} />
      <View style={[styles.footer, { paddingBottom }]}>{footer}</View>
    </View>
  );
}
