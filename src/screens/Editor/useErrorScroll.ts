import { createContext, useEffect, useRef, useState } from 'react';
import type { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const SCROLL_MARGIN = 32;

/** The views of the fields that currently show an error. */
export const InvalidViewsContext = createContext<Set<View> | null>(null);

function measureOffset(view: View, content: View): Promise<number> {
  return new Promise(resolve =>
    view.measureLayout(content, (_x, y) => resolve(y)),
  );
}

/** Scrolls to the topmost invalid field each time `submitCount` changes. */
export function useErrorScroll(submitCount: number) {
  const [invalidViews] = useState(() => new Set<View>());
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const isMotionReduced = useReducedMotion();

  // The fields' effects, which fill `invalidViews`, run before this one.
  useEffect(() => {
    const content = contentRef.current;
    if (!content || invalidViews.size === 0) {
      return;
    }
    Promise.all(
      [...invalidViews].map(view => measureOffset(view, content)),
    ).then(offsets =>
      scrollRef.current?.scrollTo({
        y: Math.max(0, Math.min(...offsets) - SCROLL_MARGIN),
        animated: !isMotionReduced,
      }),
    );
  }, [invalidViews, isMotionReduced, submitCount]);

  return { invalidViews, scrollRef, contentRef };
}
