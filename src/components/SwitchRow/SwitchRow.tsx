import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '../../styles/ThemeContext';
import { ListRow } from '../ListRow/ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  isDisabled?: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  value,
  isDisabled,
  onChange,
  ...rowProps
}: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // On iOS, Switch ignores aria-label.
          accessibilityLabel={rowProps.title}
          value={value}
          disabled={isDisabled}
          trackColor={{ true: colors.switchTrack, false: colors.inputBorder }}
          onValueChange={onChange}
        />
      }
    />
  );
}
