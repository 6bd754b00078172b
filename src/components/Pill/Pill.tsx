import type { IconDefinition } from '@fortawesome/free-solid-svg-icons';
import type { Ref } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText/AppText';
import { ColorDot } from '../ColorDot/ColorDot';
import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

interface PillProps {
  label: string;
  accessibilityLabel?: string;
  /** Cuts the label after one line, for a name that the user has entered. */
  isTruncated?: boolean;
  icon?: IconDefinition;
  dotColor?: string;
  variant?: 'chip' | 'onGradient' | 'primary';
  /** `large` matches the height of an IconButton. */
  size?: 'small' | 'regular' | 'large';
  isSelected?: boolean;
  isDisabled?: boolean;
  ref?: Ref<View>;
  /** Without it the pill is a static tag. */
  onPress?: () => void;
}

export function Pill({
  label,
  accessibilityLabel = label,
  isTruncated = false,
  icon,
  dotColor,
  variant = 'chip',
  size = 'regular',
  isSelected,
  isDisabled,
  ref,
  onPress,
}: PillProps) {
  const styles = useStyles();
  const fill = isSelected ? 'primary' : variant;
  const tone = fill === 'primary' ? 'onPrimary' : 'primary';
  const content = (
    <View style={[styles.pill, styles[size], styles[fill]]}>
      {dotColor && <ColorDot color={dotColor} />}
      {icon && <Icon icon={icon} size={13} tone={tone} />}
      <AppText
        variant="control"
        tone={tone}
        numberOfLines={isTruncated ? 1 : undefined}
        style={styles.label}>
        {label}
      </AppText>
    </View>
  );

  if (!onPress) {
    return content;
  }
  return (
    <Touchable
      ref={ref}
      label={accessibilityLabel}
      aria-selected={isSelected}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, size === 'large' && styles.largeTarget]}>
      {content}
    </Touchable>
  );
}
