import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, View, type FocusEvent } from 'react-native';
import { ActivityContext } from '../../components/ActivityContext';
import { ConcealmentContext } from '../../components/ConcealmentContext';
import { useAppSelector } from '../../store/hooks';
import { selectIsLocked } from '../../store/selectors/lock';
import { Lock } from './Lock';
import { useStyles } from './styles';
import { useActivityReporter } from './useActivityReporter';

function rejectFocus(event: FocusEvent) {
  event.target.blur();
}

interface LockGateProps {
  children: ReactNode;
}

/** Keeps `children` mounted while locked, so that unsaved input survives. */
export function LockGate({ children }: LockGateProps) {
  const styles = useStyles();
  const isLocked = useAppSelector(selectIsLocked);
  const reportActivity = useActivityReporter();

  /** Observes the touch, and leaves it to its target. */
  function handleTouchCapture() {
    reportActivity();
    return false;
  }

  return (
    <View style={styles.fill}>
      <View
        testID="lockedContent"
        aria-hidden={isLocked}
        collapsable={false}
        onFocus={isLocked ? rejectFocus : reportActivity}
        onStartShouldSetResponderCapture={handleTouchCapture}
        onMoveShouldSetResponderCapture={handleTouchCapture}
        style={[styles.fill, isLocked && styles.concealed]}>
        <ActivityContext value={reportActivity}>
          <ConcealmentContext value={isLocked}>{children}</ConcealmentContext>
        </ActivityContext>
      </View>
      {isLocked && <KeyboardDismissal />}
      {isLocked && <Lock />}
    </View>
  );
}

/** Mounts before the lock screen, whose field may then take the focus. */
function KeyboardDismissal() {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return null;
}
