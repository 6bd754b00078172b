import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { fadeIn } from './animations';
import type { Layer } from './createOverlayController';
import { useStyles } from './styles';

interface OverlayLayerProps {
  layer: Layer;
  isCovered: boolean;
  onDismiss: () => void;
}

export function OverlayLayer({
  layer,
  isCovered,
  onDismiss,
}: OverlayLayerProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Animated.View
      entering={fadeIn}
      aria-hidden={isCovered}
      onAccessibilityEscape={onDismiss}
      style={StyleSheet.absoluteFill}>
      <Pressable
        role="button"
        aria-label={t('common.dismiss')}
        aria-hidden={layer.hasInput}
        tabIndex={-1}
        onPress={layer.hasInput ? Keyboard.dismiss : onDismiss}
        style={[
          StyleSheet.absoluteFill,
          styles.scrim,
          layer.kind === 'menu' && styles.menuScrim,
        ]}
      />
      {layer.render(layer.close)}
    </Animated.View>
  );
}
