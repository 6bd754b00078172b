import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  // Keeps the dialog's button in view below a long text.
  noticeText: { maxHeight: 400 },
});
