import DateTimePicker from '@react-native-community/datetimepicker';
import { toCalendarDate, toLocalDate } from '../../../domain/calendarDate';
import { useTheme } from '../../../styles/ThemeContext';
import type { DatePickerProps } from '../../NativeViews';
import { useStyles } from './styles';

export function DatePicker({
  value,
  locale,
  accessibilityLabel,
  onChange,
}: DatePickerProps) {
  const { colors, isDark } = useTheme();
  const styles = useStyles();

  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={toLocalDate(value)}
      locale={locale}
      accentColor={colors.focusRing}
      themeVariant={isDark ? 'dark' : 'light'}
      accessibilityLabel={accessibilityLabel}
      style={styles.calendar}
      onValueChange={(_event, date) => onChange(toCalendarDate(date))}
    />
  );
}
