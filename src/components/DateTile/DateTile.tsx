import type { CalendarDate } from '../../domain/calendarDate';
import { useFormatters } from '../../i18n/useFormatters';
import { useTheme } from '../../styles/ThemeContext';
import { AppText } from '../AppText/AppText';
import { Tile } from '../Tile/Tile';
import { useStyles } from './styles';

interface DateTileProps {
  date: CalendarDate;
}

/** Hidden from VoiceOver: the label of its row must include the date. */
export function DateTile({ date }: DateTileProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { formatDate, locale } = useFormatters();
  return (
    <Tile size={46} color={isDark ? colors.background : colors.brandTile}>
      <AppText
        variant="badge"
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.month}>
        {formatDate(date, 'month').replace('.', '').toLocaleUpperCase(locale)}
      </AppText>
      <AppText allowFontScaling={false} style={styles.day}>
        {Number(date.slice(8))}
      </AppText>
    </Tile>
  );
}
