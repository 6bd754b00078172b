import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { addMonths } from 'date-fns/addMonths';
import { isMatch } from 'date-fns/isMatch';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { AppText } from '../../../src/components/AppText/AppText';
import { IconButton } from '../../../src/components/IconButton/IconButton';
import { toLocalDate } from '../../../src/domain/calendarDate';
import type { DatePickerProps } from '../../../src/services/NativeViews';
import { MonthGrid } from './MonthGrid';
import { useStyles } from './styles';

const dateFormat = 'yyyy-MM-dd';

/** A month calendar, with an input through which tests can enter any date. */
export function FakeDatePicker({
  value,
  locale,
  accessibilityLabel,
  onChange,
}: DatePickerProps) {
  const styles = useStyles();
  const [month, setMonth] = useState(() => toLocalDate(value));
  const [draftText, setDraftText] = useState('');

  function handleChangeText(text: string) {
    setDraftText(text);
    if (text.length === dateFormat.length && isMatch(text, dateFormat)) {
      setMonth(toLocalDate(text));
      onChange(text);
    }
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.monthBar}>
        <AppText variant="rowTitle" style={styles.monthTitle}>
          {month.toLocaleDateString(locale, { month: 'long', year: 'numeric' })}
        </AppText>
        <IconButton
          icon={faChevronLeft}
          label="Previous month"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconButton
          icon={faChevronRight}
          label="Next month"
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <MonthGrid month={month} value={value} onChange={onChange} />
      <TextInput
        aria-label={accessibilityLabel}
        placeholder="YYYY-MM-DD"
        value={draftText}
        onChangeText={handleChangeText}
        style={styles.dateInput}
      />
    </View>
  );
}
