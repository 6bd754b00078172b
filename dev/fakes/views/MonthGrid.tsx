import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { Pressable, View } from 'react-native';
import { AppText } from '../../../src/components/AppText/AppText';
import {
  toCalendarDate,
  type CalendarDate,
} from '../../../src/domain/calendarDate';
import { useStyles } from './styles';

const weekdayInitials = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];

interface MonthGridProps {
  month: Date;
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

export function MonthGrid({ month, value, onChange }: MonthGridProps) {
  const styles = useStyles();
  const start = startOfMonth(month);
  const days = eachDayOfInterval({ start, end: endOfMonth(month) });

  return (
    <View style={styles.grid}>
      {weekdayInitials.map((initial, index) => (
        <View key={index} style={styles.cell}>
          <AppText variant="badge" tone="secondary">
            {initial}
          </AppText>
        </View>
      ))}
      {weekdayInitials.slice(0, start.getDay()).map((_, index) => (
        <View key={index} style={styles.cell} />
      ))}
      {days.map(day => {
        const date = toCalendarDate(day);
        return (
          <View key={date} style={styles.cell}>
            <Pressable
              role="button"
              aria-label={date}
              onPress={() => onChange(date)}
              style={[styles.day, date === value && styles.selectedDay]}>
              <AppText tone={date === value ? 'onPrimary' : 'primary'}>
                {day.getDate()}
              </AppText>
            </Pressable>
          </View>
        );
      })}
    </View>
  );
}
