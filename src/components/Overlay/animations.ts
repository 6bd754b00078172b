import { FadeIn, ReduceMotion } from 'react-native-reanimated';

export const fadeIn = FadeIn.duration(140).reduceMotion(ReduceMotion.System);
