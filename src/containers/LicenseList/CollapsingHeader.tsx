import { memo, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { AppText } from '../../components/AppText/AppText';
import { TextScaleLimit } from '../../components/AppText/TextScaleLimit';
import { GradientHeader } from '../../components/GradientHeader/GradientHeader';
import { useAppSelector } from '../../store/hooks';
import { selectLicenseCount } from '../../store/selectors/library';
import { selectStatusCounts } from '../../store/selectors/list';
import { useTheme } from '../../styles/ThemeContext';
import { DestinationButtons } from './DestinationButtons';
import { ListSearchField } from './ListSearchField';
import { useStyles } from './styles';

interface CollapsingHeaderProps {
  scrollOffset: SharedValue<number>;
  onHeightChange: (height: number) => void;
}

/** Floats over the list. Its title scrolls away, and the search field stays. */
export const CollapsingHeader = memo(function CollapsingHeader({
  scrollOffset,
  onHeightChange,
}: CollapsingHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { spacing } = useTheme();
  const licenseCount = useAppSelector(selectLicenseCount);
  const attentionCount = useAppSelector(
    state => selectStatusCounts(state).attention,
  );
  const [titleHeight, setTitleHeight] = useState(0);
  const collapseDistance = titleHeight + spacing.md;
  const headerRef = useRef<View>(null);

  // onLayout arrives a frame late, which would show the rows beneath the header.
  useLayoutEffect(() => {
    headerRef.current?.measure((_x, _y, _width, height) =>
      onHeightChange(height),
    );
  }, [onHeightChange]);

  const headerStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: -clamp(scrollOffset.get(), 0, collapseDistance) },
    ],
  }));
  const titleStyle = useAnimatedStyle(() => ({
    opacity: clamp(1 - (2 * scrollOffset.get()) / collapseDistance, 0, 1),
  }));

  const summary = [
    t('list.licenseCount', { count: licenseCount }),
    attentionCount > 0 && t('list.attentionCount', { count: attentionCount }),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Animated.View
      ref={headerRef}
      style={[styles.floatingHeader, headerStyle]}
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}>
      <GradientHeader>
        <TextScaleLimit>
          <Animated.View
            style={[styles.titleRow, titleStyle]}
            onLayout={event => setTitleHeight(event.nativeEvent.layout.height)}>
            <View style={styles.growing}>
              <AppText variant="title">{t('list.title')}</AppText>
              <AppText variant="caption" tone="gradientSecondary">
                {licenseCount > 0 ? summary : t('list.tagline')}
              </AppText>
            </View>
            <DestinationButtons variant="onGradient" />
          </Animated.View>
          {licenseCount > 0 && <ListSearchField variant="surface" />}
        </TextScaleLimit>
      </GradientHeader>
    </Animated.View>
  );
});
