import { useMemo, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, {
  NestedReorderableList,
  reorderItems,
} from 'react-native-reorderable-list';
import { DragHandle } from './DragHandle';
import { useStyles } from './styles';

interface SortableListProps<Item> {
  items: Item[];
  /** For a list inside a ScrollScreen with `hasSortableList`. */
  isNested?: boolean;
  header?: ReactElement;
  footer?: ReactElement;
  contentStyle?: StyleProp<ViewStyle>;
  getKey: (item: Item) => string;
  /** Names the item in the label of its drag handle. */
  getLabel: (item: Item) => string;
  renderItem: (
    item: Item,
    dragHandle: ReactElement,
    index: number,
  ) => ReactElement;
  onReorder: (items: Item[], fromIndex: number, toIndex: number) => void;
}

export function SortableList<Item>({
  items,
  isNested = false,
  header,
  footer,
  contentStyle,
  getKey,
  getLabel,
  renderItem,
  onReorder,
}: SortableListProps<Item>) {
  const styles = useStyles();
  const List = isNested ? NestedReorderableList : ReorderableList;
  // Only vertical movement activates the drag, so that swipe back still works.
  const panGesture = useMemo(() => Gesture.Pan().activeOffsetY([-4, 4]), []);

  function handleMove(fromIndex: number, toIndex: number) {
    onReorder(reorderItems(items, fromIndex, toIndex), fromIndex, toIndex);
  }

  return (
    <List
      data={items}
      keyExtractor={getKey}
      panGesture={panGesture}
      scrollEnabled={!isNested}
      initialNumToRender={items.length}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      style={isNested && styles.nestedList}
      contentContainerStyle={contentStyle}
      onReorder={({ from, to }) => handleMove(from, to)}
      renderItem={({ item, index }) =>
        renderItem(
          item,
          <DragHandle
            itemLabel={getLabel(item)}
            index={index}
            itemCount={items.length}
            onMove={handleMove}
          />,
          index,
        )
      }
    />
  );
}
