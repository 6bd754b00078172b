import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  fan: { width: 200, alignItems: 'center' },
  leftTile: {
    position: 'absolute',
    top: 22,
    left: 0,
    transform: [{ rotate: '-12deg' }],
  },
  rightTile: {
    position: 'absolute',
    top: 22,
    right: 0,
    transform: [{ rotate: '12deg' }],
  },
});
