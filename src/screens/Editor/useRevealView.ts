import { useCallback, type RefObject } from 'react';
import type { HostInstance, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const SCROLL_MARGIN = 16;

function measureEdges(view: HostInstance) {
  return new Promise<{ top: number; bottom: number }>(resolve =>
    view.measureInWindow((_x, y, _width, height) =>
      resolve({ top: y, bottom: y + height }),
    ),
  );
}

/** Returns a function that scrolls down until a view's lower edge is visible. */
export function useRevealView(
  scrollRef: RefObject<ScrollView | null>,
  contentRef: RefObject<View | null>,
) {
  const bottomInset = useSafeAreaInsets().bottom;
  const isMotionReduced = useReducedMotion();

  return useCallback(
    async (view: View) => {
      const scrollView = scrollRef.current?.getNativeScrollRef();
      if (!scrollView || !contentRef.current) {
        return;
      }
      const [viewport, content, target] = await Promise.all([
        measureEdges(scrollView),
        measureEdges(contentRef.current),
        measureEdges(view),
      ]);
      const hiddenHeight =
        target.bottom + SCROLL_MARGIN - (viewport.bottom - bottomInset);
      if (hiddenHeight > 0) {
        scrollRef.current?.scrollTo({
          y: viewport.top - content.top + hiddenHeight,
          animated: !isMotionReduced,
        });
      }
    },
    [bottomInset, contentRef, isMotionReduced, scrollRef],
  );
}
