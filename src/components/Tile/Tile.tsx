import type { ReactNode } from 'react';
import { View } from 'react-native';
import { styles } from './styles';

interface TileProps {
  size: number;
  color?: string;
  isRound?: boolean;
  children: ReactNode;
}

/** A decorative rounded square that centers and clips its content. */
export function Tile({ size, color, isRound = false, children }: TileProps) {
  const borderRadius = size * (isRound ? 0.5 : 0.24);
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: color },
      ]}>
      {children}
    </View>
  );
}
