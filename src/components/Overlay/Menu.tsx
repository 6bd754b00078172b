import { useLayoutEffect, useState } from 'react';
import {
  ScrollView,
  useWindowDimensions,
  View,
  type LayoutRectangle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../AppText/AppText';
import { getMenuPosition } from './getMenuPosition';
import { MenuRow } from './MenuRow';
import type { MenuOptions } from './OverlayContext';
import { useStyles } from './styles';
import { useAccessibilityFocus } from './useAccessibilityFocus';

interface MenuProps extends MenuOptions {
  onClose: () => void;
}

export function Menu({ title, anchor, items, onClose }: MenuProps) {
  const styles = useStyles();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const firstRowRef = useAccessibilityFocus();
  const [anchorFrame, setAnchorFrame] = useState<LayoutRectangle>();

  useLayoutEffect(() => {
    anchor?.current?.measureInWindow((x, y, width, height) =>
      setAnchorFrame({ x, y, width, height }),
    );
  }, [anchor, window.width, window.height]);

  const areaInsets = anchorFrame
    ? undefined
    : { top: insets.top, bottom: insets.bottom };
  const position = anchorFrame
    ? [
        styles.anchoredMenu,
        getMenuPosition(anchorFrame, items.length, window, insets),
      ]
    : styles.centeredMenu;

  return (
    <View style={[styles.centeredArea, areaInsets]}>
      <View role="menu" aria-label={title} style={[styles.panel, position]}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.menuContent}>
          {title ? (
            <AppText
              role="heading"
              variant="label"
              tone="secondary"
              style={styles.menuTitle}>
              {title}
            </AppText>
          ) : null}
          {items.map((item, index) => (
            <MenuRow
              key={index}
              ref={index === 0 ? firstRowRef : undefined}
              {...item}
              onPress={() => {
                onClose();
                item.onPress();
              }}
            />
          ))}
        </ScrollView>
      </View>
    </View>
  );
}
