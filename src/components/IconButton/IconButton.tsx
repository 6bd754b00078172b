import type { IconDefinition } from '@fortawesome/free-solid-svg-icons';
import type { Ref } from 'react';
import { View } from 'react-native';
import type { TextTone } from '../AppText/getToneColor';
import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

interface IconButtonProps {
  icon: IconDefinition;
  label: string;
  variant?: 'plain' | 'chip' | 'onGradient';
  /** `small` draws a 36-point circle inside the 44-point target. */
  size?: 'regular' | 'small';
  tone?: TextTone;
  isDisabled?: boolean;
  ref?: Ref<View>;
  onPress: () => void;
}

export function IconButton({
  icon,
  variant = 'plain',
  size = 'regular',
  tone,
  onPress,
  ...touchableProps
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      {...touchableProps}
      onPress={() => onPress()}
      style={styles.target}>
      <View style={[styles.circle, styles[size], styles[variant]]}>
        <Icon icon={icon} tone={tone} size={size === 'small' ? 15 : 17} />
      </View>
    </Touchable>
  );
}
