import { useState, type ReactNode, type Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { useStyles } from './styles';

interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'aria-label' | 'disabled'
> {
  label: string;
  isDisabled?: boolean;
  /** `highlight` tints the background, for rows without a fill of their own. */
  feedback?: 'opacity' | 'highlight';
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
  children?: ReactNode;
}

/** The one pressable. The platform draws its keyboard focus ring. */
export function Touchable({
  label,
  role = 'button',
  isDisabled = false,
  feedback = 'opacity',
  style,
  ...pressableProps
}: TouchableProps) {
  const styles = useStyles();
  const [isHovered, setIsHovered] = useState(false);
  const isHighlight = feedback === 'highlight';

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      // On iOS, Pressable never calls onHoverIn or onHoverOut.
      onPointerEnter={event =>
        setIsHovered(event.nativeEvent.pointerType !== 'touch')
      }
      onPointerLeave={() => setIsHovered(false)}
      {...pressableProps}
      style={({ pressed }) => [
        styles.touchable,
        isHovered && (isHighlight ? styles.hoverFill : styles.hoverOpacity),
        style,
        pressed && (isHighlight ? styles.pressedFill : styles.pressedOpacity),
        isDisabled && styles.disabled,
      ]}
    />
  );
}
