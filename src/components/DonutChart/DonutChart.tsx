import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../styles/ThemeContext';
import { AppText } from '../AppText/AppText';
import { getArcs } from './getArcs';
import { DIAMETER, RING_WIDTH, styles } from './styles';

const CENTER = DIAMETER / 2;
const RADIUS = CENTER - RING_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const ring = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  fill: 'none',
  strokeWidth: RING_WIDTH,
};

/** A circle's stroke begins at 3 o'clock, and an arc's `start` counts from 12. */
function getRotation(start: number): string {
  return `rotate(${(start / CIRCUMFERENCE) * 360 - 90} ${CENTER} ${CENTER})`;
}

interface DonutChartProps {
  slices: { key: string; value: number; color: string }[];
  /** The text equivalent, which VoiceOver reads in place of the drawing. */
  label: string;
  centerValue: string;
  centerCaption: string;
}

export function DonutChart({
  slices,
  label,
  centerValue,
  centerCaption,
}: DonutChartProps) {
  const { colors } = useTheme();
  const arcs = getArcs(
    slices.map(slice => slice.value),
    CIRCUMFERENCE,
  );
  const isEmpty = arcs.every(arc => arc.length === 0);

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <Svg width={DIAMETER} height={DIAMETER}>
        {isEmpty && <Circle {...ring} stroke={colors.separator} />}
        {arcs.map(({ start, length }, index) => (
          <Circle
            key={slices[index]?.key}
            {...ring}
            stroke={length > 0 ? slices[index]?.color : 'none'}
            strokeDasharray={[length, CIRCUMFERENCE]}
            transform={getRotation(start)}
          />
        ))}
      </Svg>
      <View style={styles.center}>
        <AppText variant="section" role="none" maxFontSizeMultiplier={1.2}>
          {centerValue}
        </AppText>
        <AppText
          variant="caption"
          tone="secondary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}>
          {centerCaption}
        </AppText>
      </View>
    </View>
  );
}
