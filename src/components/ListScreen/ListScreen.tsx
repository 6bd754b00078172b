import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../styles/ThemeContext';
import { Separator } from '../Separator/Separator';
import { useStyles } from './styles';

interface ListScreenProps<Item> {
  /** Stays in place above the list. */
  header: ReactNode;
  /** Scrolls with the list. */
  introduction: ReactNode;
  items: readonly Item[];
  /** Draws the items as the rows of one card, instead of spacing them. */
  isGrouped?: boolean;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
}

/** A ScrollScreen for a long list, which mounts only the visible items. */
export function ListScreen<Item>({
  header,
  introduction,
  items,
  isGrouped = false,
  getKey,
  renderItem,
}: ListScreenProps<Item>) {
  const styles = useStyles();
  const paddingBottom = useTheme().spacing.xxl + useSafeAreaInsets().bottom;

  function renderCell({ item, index }: ListRenderItemInfo<Item>) {
    const groupedStyle = [
      styles.groupedRow,
      index === 0 && styles.firstRow,
      index === items.length - 1 && styles.lastRow,
    ];
    return (
      <View style={styles.column}>
        <View style={isGrouped ? groupedStyle : styles.spaced}>
          {isGrouped && index > 0 && <Separator />}
          {renderItem(item)}
        </View>
      </View>
    );
  }

  return (
    <View style={styles.screen}>
      {header}
      <FlashList
        data={items}
        keyExtractor={getKey}
        renderItem={renderCell}
        // A new first item must show, instead of appearing above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View style={[styles.column, styles.introduction]}>
            {introduction}
          </View>
        }
        contentContainerStyle={{ paddingBottom }}
      />
    </View>
  );
}
