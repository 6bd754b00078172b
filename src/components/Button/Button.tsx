import type { IconDefinition } from '@fortawesome/free-solid-svg-icons';
import { useContext } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../../styles/ThemeContext';
import { AppText } from '../AppText/AppText';
import { getToneColor } from '../AppText/getToneColor';
import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { ButtonRowContext } from './ButtonRow';
import { useStyles } from './styles';

const labelTones = {
  primary: 'onPrimary',
  secondary: 'primary',
  destructive: 'danger',
  text: 'primary',
} as const;

/** A labeled command, as banners, headers and toasts accept it. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: keyof typeof labelTones;
  icon?: IconDefinition;
  accessibilityLabel?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  isBusy = false,
  isDisabled = false,
  style,
  onPress,
}: ButtonProps) {
  const styles = useStyles();
  const tone = labelTones[variant];
  const isInRow = useContext(ButtonRowContext);
  const color = getToneColor(useTheme(), tone);
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isInRow && styles.inRow, style]}>
      {isBusy && <ActivityIndicator color={color} />}
      {icon && !isBusy && <Icon icon={icon} tone={tone} />}
      <AppText variant="rowTitle" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}
