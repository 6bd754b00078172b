import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  icon: { position: 'relative', flexShrink: 0 },
});
