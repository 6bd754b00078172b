import { memo, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { styles } from './styles';

const vectors = {
  toUpperRight: { x1: 0, y1: 0.9, x2: 1.1, y2: 0.1 },
  toLowerRight: { x1: 0, y1: 0, x2: 1, y2: 1 },
  toLowerLeft: { x1: 0.85, y1: 0, x2: 0.15, y2: 1 },
};

interface GradientProps {
  colors: readonly string[];
  direction?: keyof typeof vectors;
}

/** Fills its parent, which rounds it with `overflow: 'hidden'`. */
export const Gradient = memo(function Gradient({
  colors,
  direction = 'toUpperRight',
}: GradientProps) {
  const id = `gradient${useId().replace(/\W/g, '')}`;
  return (
    <View aria-hidden style={styles.fill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} {...vectors[direction]}>
            {colors.map((color, index) => (
              <Stop
                key={index}
                offset={index / (colors.length - 1)}
                stopColor={color}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
});
