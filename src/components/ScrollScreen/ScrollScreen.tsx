import type { ReactNode, Ref } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { ScrollViewContainer } from 'react-native-reorderable-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../styles/ThemeContext';
import { useStyles } from './styles';

interface ScrollScreenProps {
  /** Stays in place above the scrolling content. */
  header?: ReactNode;
  /** Stays in place below the scrolling content. */
  footer?: ReactNode;
  isWide?: boolean;
  /** Required when the content includes a nested SortableList. */
  hasSortableList?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<ScrollView>;
  /** The view at offset 0 of the scrolling content, for `measureLayout`. */
  contentRef?: Ref<View>;
  children: ReactNode;
}

export function ScrollScreen({
  header,
  footer,
  isWide = false,
  hasSortableList = false,
  contentStyle,
  scrollRef,
  contentRef,
  children,
}: ScrollScreenProps) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const bottomInset = useSafeAreaInsets().bottom;
  const Scroller = hasSortableList ? ScrollViewContainer : ScrollView;
  const columnStyle = [styles.column, isWide && styles.wide];
  const paddingBottom = spacing.xxl + (footer ? 0 : bottomInset);
  const footerPadding = Math.max(bottomInset, spacing.lg);

  return (
    <View style={styles.screen}>
      {header}
      <Scroller
        ref={scrollRef}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}>
        <View
          ref={contentRef}
          style={[
            columnStyle,
            styles.content,
            { paddingBottom },
            contentStyle,
          ]}>
          {children}
        </View>
      </Scroller>
      {footer && (
        <View
          style={[
            columnStyle,
            styles.footer,
            { paddingBottom: footerPadding },
          ]}>
          {footer}
        </View>
      )}
    </View>
  );
}
