import { faCalendar } from '@fortawesome/free-regular-svg-icons/faCalendar';
import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toCalendarDate, type CalendarDate } from '../../domain/calendarDate';
import { useFormatters } from '../../i18n/useFormatters';
import { useServices } from '../../services/ServicesContext';
import { ExpandedArea } from '../FieldFrame/ExpandedArea';
import { FieldButton } from '../FieldFrame/FieldButton';
import { FieldFrame, type FieldProps } from '../FieldFrame/FieldFrame';
import { useExpansion } from '../FieldFrame/useExpansion';
import { IconButton } from '../IconButton/IconButton';
import { Pill } from '../Pill/Pill';
import { useStyles } from './styles';

interface DateFieldProps extends FieldProps {
  accessibilityLabel?: string;
  placeholder?: string;
  value: CalendarDate | null;
  onChange: (date: CalendarDate | null) => void;
}

export function DateField({
  accessibilityLabel,
  placeholder,
  value,
  onChange,
  ...fieldProps
}: DateFieldProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { clock, views } = useServices();
  const { formatDate, locale } = useFormatters();
  const { isExpanded, toggleExpansion } = useExpansion();
  const label = accessibilityLabel ?? fieldProps.label;
  const today = toCalendarDate(clock.getTimeMs());

  // An empty field's calendar opens on today, and a tap on the day that is
  // already selected raises no event. Hence the Today button.
  function handleTodayPress() {
    onChange(today);
    toggleExpansion();
  }

  return (
    <FieldFrame {...fieldProps}>
      <FieldButton
        label={label}
        valueText={value ? formatDate(value) : undefined}
        placeholder={placeholder ?? t('common.chooseDate')}
        icon={value ? undefined : faCalendar}
        error={fieldProps.error}
        isExpanded={isExpanded}
        trailing={
          value ? (
            <IconButton
              icon={faCircleXmark}
              label={t('common.clearField', { label })}
              size="small"
              tone="secondary"
              onPress={() => onChange(null)}
            />
          ) : null
        }
        onPress={toggleExpansion}
      />
      {isExpanded && (
        <ExpandedArea>
          <views.DatePicker
            accessibilityLabel={label}
            locale={locale}
            value={value || today}
            onChange={onChange}
          />
          <View style={styles.actions}>
            <Pill label={t('common.today')} onPress={handleTodayPress} />
            <Pill label={t('common.done')} onPress={toggleExpansion} />
          </View>
        </ExpandedArea>
      )}
    </FieldFrame>
  );
}
