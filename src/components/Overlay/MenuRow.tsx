import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import type { Ref } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText/AppText';
import { ColorDot } from '../ColorDot/ColorDot';
import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import type { MenuItem } from './OverlayContext';
import { useStyles } from './styles';

interface MenuRowProps extends MenuItem {
  ref?: Ref<View>;
}

export function MenuRow({
  label,
  caption,
  isCaptionMono,
  icon,
  color,
  isSelected,
  isDestructive,
  ref,
  onPress,
}: MenuRowProps) {
  const styles = useStyles();
  const tone = isDestructive ? 'danger' : 'primary';
  return (
    <Touchable
      ref={ref}
      role="menuitem"
      label={label}
      accessibilityHint={caption}
      aria-selected={isSelected}
      feedback="highlight"
      onPress={onPress}
      style={styles.menuRow}>
      {icon || color ? (
        <View style={styles.menuGlyph}>
          {icon ? (
            <Icon icon={icon} tone={tone} />
          ) : (
            color && <ColorDot color={color} size={11} />
          )}
        </View>
      ) : null}
      <View style={styles.menuLabels}>
        <AppText variant="input" tone={tone}>
          {label}
        </AppText>
        {caption ? (
          <AppText
            variant="caption"
            tone="secondary"
            numberOfLines={2}
            style={isCaptionMono && styles.monoCaption}>
            {caption}
          </AppText>
        ) : null}
      </View>
      {isSelected && <Icon icon={faCheck} size={14} />}
    </Touchable>
  );
}
