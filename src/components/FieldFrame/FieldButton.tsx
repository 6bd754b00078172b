import type { IconDefinition } from '@fortawesome/free-solid-svg-icons';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { FieldBox } from './FieldBox';
import { useStyles } from './styles';

interface FieldButtonProps {
  label: string;
  valueText?: string;
  placeholder?: string;
  icon?: IconDefinition;
  error?: string;
  isExpanded?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<View>;
  onPress: () => void;
}

/** Looks like a text input, and opens a way to choose the value. */
export function FieldButton({
  label,
  valueText,
  placeholder,
  icon,
  error,
  isExpanded,
  leading,
  trailing,
  ref,
  onPress,
}: FieldButtonProps) {
  const styles = useStyles();
  return (
    <FieldBox isActive={Boolean(isExpanded)} isInvalid={Boolean(error)}>
      <Touchable
        ref={ref}
        label={label}
        aria-valuetext={valueText ?? placeholder}
        aria-expanded={isExpanded}
        accessibilityHint={error}
        onPress={onPress}
        style={styles.button}>
        {leading}
        <AppText
          variant="input"
          tone={valueText ? 'primary' : 'secondary'}
          style={styles.buttonText}>
          {valueText ?? placeholder}
        </AppText>
        {icon && <Icon icon={icon} size={15} tone="secondary" />}
      </Touchable>
      {trailing}
    </FieldBox>
  );
}
