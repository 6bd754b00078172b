import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../AppText/AppText';
import { ButtonRow } from '../Button/ButtonRow';
import { useStyles } from './styles';
import { useAccessibilityFocus } from './useAccessibilityFocus';
import { useKeyboardHeight } from './useKeyboardHeight';

interface DialogProps {
  title: string;
  message?: string;
  /** Buttons, dismissive first. They share a row, and stack when too wide. */
  actions?: ReactNode;
  children?: ReactNode;
}

/** The card that a `showDialog` render function returns. */
export function Dialog({ title, message, actions, children }: DialogProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottom = Math.max(insets.bottom, useKeyboardHeight());
  const titlesRef = useAccessibilityFocus();

  return (
    <View style={[styles.centeredArea, { top: insets.top, bottom }]}>
      <View
        role="dialog"
        aria-label={title}
        style={[styles.panel, styles.dialog]}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.dialogContent}>
          <View ref={titlesRef} accessible style={styles.dialogTitles}>
            <AppText variant="section">{title}</AppText>
            {message ? <AppText tone="secondary">{message}</AppText> : null}
          </View>
          {children}
        </ScrollView>
        {/* Outside the scroll view, so that the keyboard never hides them. */}
        {actions && (
          <View style={styles.dialogActions}>
            <ButtonRow>{actions}</ButtonRow>
          </View>
        )}
      </View>
    </View>
  );
}
