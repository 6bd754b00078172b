import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  clamp,
  Extrapolation,
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText/AppText';
import { TextScaleLimit } from '../../components/AppText/TextScaleLimit';
import { Gradient } from '../../components/Gradient/Gradient';
import { IconButton } from '../../components/IconButton/IconButton';
import type { License } from '../../domain/license';
import { useTheme } from '../../styles/ThemeContext';
import { DetailActions } from './DetailActions';
import { useStyles } from './styles';

interface DetailBarProps {
  license: License;
  scrollOffset: SharedValue<number>;
  /** The height of the gradient header that scrolls beneath the bar. */
  headerHeight: number;
  onActionsWidthChange: (width: number) => void;
  onBack?: () => void;
}

function useFadeInStyle(
  scrollOffset: SharedValue<number>,
  startOffset: number,
  endOffset: number,
) {
  return useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      [startOffset, endOffset],
      [0, 1],
      Extrapolation.CLAMP,
    ),
  }));
}

/** Transparent at rest. Scrolling fades in its gradient, then the name. */
export function DetailBar({
  license,
  scrollOffset,
  headerHeight,
  onActionsWidthChange,
  onBack,
}: DetailBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { gradients, spacing } = useTheme();
  const paddingTop = Math.max(useSafeAreaInsets().top, spacing.md);
  const backgroundStyle = useFadeInStyle(scrollOffset, 0, 16);
  const titleStyle = useFadeInStyle(scrollOffset, 40, 64);
  const [barHeight, setBarHeight] = useState(0);
  // Follows the header's gradient, so that no seam shows between the two.
  const gradientStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: -clamp(scrollOffset.get(), 0, headerHeight - barHeight) },
    ],
  }));

  return (
    <View
      style={[styles.bar, { paddingTop }]}
      onLayout={event => setBarHeight(event.nativeEvent.layout.height)}>
      <Animated.View style={[styles.barBackground, backgroundStyle]}>
        <Animated.View style={[{ height: headerHeight }, gradientStyle]}>
          <Gradient colors={gradients.header} />
        </Animated.View>
      </Animated.View>
      <TextScaleLimit>
        <View style={styles.barRow}>
          {onBack && (
            <IconButton
              icon={faChevronLeft}
              label={t('common.back')}
              variant="onGradient"
              onPress={onBack}
            />
          )}
          <Animated.View aria-hidden style={[styles.barTitle, titleStyle]}>
            <AppText variant="section" numberOfLines={1}>
              {license.name}
            </AppText>
          </Animated.View>
          <View
            style={styles.actions}
            onLayout={event =>
              onActionsWidthChange(event.nativeEvent.layout.width)
            }>
            <DetailActions license={license} />
          </View>
        </View>
      </TextScaleLimit>
    </View>
  );
}
