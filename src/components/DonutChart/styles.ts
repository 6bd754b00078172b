import { StyleSheet } from 'react-native';

export const DIAMETER = 148;
export const RING_WIDTH = 22;

export const styles = StyleSheet.create({
  chart: { width: DIAMETER, height: DIAMETER },
  center: {
    position: 'absolute',
    inset: RING_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
