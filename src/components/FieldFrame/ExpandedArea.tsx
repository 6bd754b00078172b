import { createContext, useContext, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

/** Scrolls the enclosing form until the whole of `view` is visible. */
export const RevealViewContext = createContext<(view: View) => void>(() => {});

interface ExpandedAreaProps {
  children: ReactNode;
}

/** Holds an inline picker, which may open below the edge of the screen. */
export function ExpandedArea({ children }: ExpandedAreaProps) {
  const revealView = useContext(RevealViewContext);
  const ref = useRef<View>(null);
  return (
    <View ref={ref} onLayout={() => ref.current && revealView(ref.current)}>
      {children}
    </View>
  );
}
