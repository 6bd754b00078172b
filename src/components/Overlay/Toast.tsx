import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../styles/ThemeContext';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { useAnnouncement } from '../useAnnouncement';
import { fadeIn } from './animations';
import type { ToastOptions } from './OverlayContext';
import { useStyles } from './styles';
import { useKeyboardHeight } from './useKeyboardHeight';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;
const MAX_TEXT_SCALE = 1.5;

const toneGlyphs = {
  success: { icon: faCircleCheck, colorName: 'toastSuccess' },
  danger: { icon: faCircleExclamation, colorName: 'toastError' },
  info: { icon: faCircleInfo, colorName: 'toastText' },
} as const;

interface ToastProps extends ToastOptions {
  onClose: () => void;
}

export function Toast({
  message,
  tone = 'success',
  action,
  onClose,
}: ToastProps) {
  const styles = useStyles();
  const { colors, spacing } = useTheme();
  const { clock } = useServices();
  const bottom =
    Math.max(useSafeAreaInsets().bottom, useKeyboardHeight()) + spacing.lg;
  const durationMs =
    action || tone === 'danger' ? LONG_DURATION_MS : SHORT_DURATION_MS;
  const { icon, colorName } = toneGlyphs[tone];

  useAnnouncement(message);
  useEffect(
    () => clock.scheduleTimeout(onClose, durationMs),
    [clock, durationMs, onClose],
  );

  function handleActionPress() {
    onClose();
    action?.onPress();
  }

  return (
    <View style={[styles.toastArea, { bottom }]}>
      <View style={[styles.toastBounds, !action && styles.inert]}>
        <Animated.View entering={fadeIn} style={styles.toast}>
          <Icon icon={icon} color={colors[colorName]} />
          <AppText
            role="alert"
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            style={styles.toastMessage}>
            {message}
          </AppText>
          {action && (
            <Touchable
              label={action.label}
              onPress={handleActionPress}
              style={styles.toastAction}>
              <AppText
                variant="rowTitle"
                maxFontSizeMultiplier={MAX_TEXT_SCALE}
                style={styles.toastActionLabel}>
                {action.label}
              </AppText>
            </Touchable>
          )}
        </Animated.View>
      </View>
    </View>
  );
}
