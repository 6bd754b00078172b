import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GradientHeader } from '../../components/GradientHeader/GradientHeader';
import type { License } from '../../domain/license';
import { useLayout } from '../../styles/layout';
import { useTheme } from '../../styles/ThemeContext';
import { DetailBar } from './DetailBar';
import { LicenseIdentity } from './LicenseIdentity';
import { useStyles } from './styles';

interface DetailFrameProps {
  license: License;
  onBack?: () => void;
  children: ReactNode;
}

/** The icon and the name scroll with `children`, beneath a fixed bar. */
export function DetailFrame({ license, onBack, children }: DetailFrameProps) {
  const styles = useStyles();
  const paddingBottom = useTheme().spacing.xxl + useSafeAreaInsets().bottom;
  const isBesideActions = useLayout() === 'sidebar' && !onBack;
  const [actionsWidth, setActionsWidth] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => {
    scrollOffset.set(event.contentOffset.y);
  });
  // Keeps the gradient at the top edge while the content bounces.
  const bounceStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.min(scrollOffset.get(), 0) }],
  }));
  const identityStyle = useAnimatedStyle(() => ({
    opacity: clamp(
      1 - (3 * scrollOffset.get()) / Math.max(headerHeight, 1),
      0,
      1,
    ),
  }));

  return (
    <View style={styles.screen}>
      <DetailBar
        license={license}
        scrollOffset={scrollOffset}
        headerHeight={headerHeight}
        onActionsWidthChange={setActionsWidth}
        onBack={onBack}
      />
      <Animated.ScrollView
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={handleScroll}>
        <Animated.View
          style={bounceStyle}
          onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}>
          <GradientHeader>
            <Animated.View style={identityStyle}>
              <LicenseIdentity
                license={license}
                style={
                  isBesideActions
                    ? { marginRight: actionsWidth }
                    : styles.belowBar
                }
              />
            </Animated.View>
          </GradientHeader>
        </Animated.View>
        <View style={[styles.content, { paddingBottom }]}>{children}</View>
      </Animated.ScrollView>
    </View>
  );
}
