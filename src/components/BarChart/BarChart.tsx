import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { CATEGORY_COLORS } from '../../domain/category';
import { useTheme } from '../../styles/ThemeContext';
import { AppText } from '../AppText/AppText';
import { getAxisMaximum } from './getAxisMaximum';
import { PLOT_HEIGHT, useStyles } from './styles';

const GRIDLINE_FRACTIONS = [1, 0.5, 0];
const BAR_WIDTH_FRACTION = 0.6;
const MIN_BAR_HEIGHT = 3;

interface BarChartProps {
  bars: { key: string; value: number; axisLabel: string }[];
  /** The text equivalent, which VoiceOver reads in place of the drawing. */
  label: string;
  formatValue: (value: number) => string;
}

export function BarChart({ bars, label, formatValue }: BarChartProps) {
  const styles = useStyles();
  const { colors, radii, tones } = useTheme();
  const largestValue = Math.max(...bars.map(bar => bar.value));
  const axisMaximum = getAxisMaximum(largestValue);
  const slotPercent = 100 / bars.length;

  function renderGridline(fraction: number) {
    // Half a point inward, so that the outer lines are not clipped.
    const y = 0.5 + (1 - fraction) * (PLOT_HEIGHT - 1);
    return (
      <Line key={fraction} x2="100%" y1={y} y2={y} stroke={colors.separator} />
    );
  }

  function renderBar(
    { key, value }: BarChartProps['bars'][number],
    index: number,
  ) {
    const height = Math.max(
      (value / axisMaximum) * PLOT_HEIGHT,
      MIN_BAR_HEIGHT,
    );
    return (
      value > 0 && (
        <Rect
          key={key}
          x={`${(index + (1 - BAR_WIDTH_FRACTION) / 2) * slotPercent}%`}
          y={PLOT_HEIGHT - height}
          width={`${BAR_WIDTH_FRACTION * slotPercent}%`}
          height={height}
          rx={radii.small / 2}
          fill={
            value === largestValue ? tones.info.text : CATEGORY_COLORS.violet
          }
        />
      )
    );
  }

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <View style={styles.valueAxis}>
        {GRIDLINE_FRACTIONS.map(fraction => (
          <AppText
            key={fraction}
            variant="caption"
            tone="secondary"
            maxFontSizeMultiplier={1.2}>
            {formatValue(axisMaximum * fraction)}
          </AppText>
        ))}
      </View>
      <View style={styles.plot}>
        <Svg width="100%" height={PLOT_HEIGHT}>
          {GRIDLINE_FRACTIONS.map(renderGridline)}
          {bars.map(renderBar)}
        </Svg>
        <View style={styles.barAxis}>
          {bars.map(({ key, axisLabel }) => (
            <AppText
              key={key}
              variant="caption"
              tone="secondary"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.barLabel}>
              {axisLabel}
            </AppText>
          ))}
        </View>
      </View>
    </View>
  );
}
