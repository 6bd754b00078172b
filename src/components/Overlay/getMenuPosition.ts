import { clamp } from 'es-toolkit/math';
import type { LayoutRectangle } from 'react-native';

const MIN_WIDTH = 264;
const WINDOW_MARGIN = 12;
const ANCHOR_GAP = 6;
const MAX_HEIGHT = 480;
const ESTIMATED_ITEM_HEIGHT = 64;

/** Opens below `anchor` if the items fit there, else on the side with more room. */
export function getMenuPosition(
  anchor: LayoutRectangle,
  itemCount: number,
  window: { width: number; height: number; fontScale: number },
  insets: { top: number; bottom: number },
) {
  const width = Math.min(
    Math.max(anchor.width, MIN_WIDTH * Math.max(window.fontScale, 1)),
    window.width - 2 * WINDOW_MARGIN,
  );
  const isInRightHalf = anchor.x + anchor.width / 2 > window.width / 2;
  const left = clamp(
    isInRightHalf ? anchor.x + anchor.width - width : anchor.x,
    WINDOW_MARGIN,
    window.width - width - WINDOW_MARGIN,
  );

  const top = anchor.y + anchor.height + ANCHOR_GAP;
  const bottom = window.height - anchor.y + ANCHOR_GAP;
  const heightBelow = window.height - top - insets.bottom - WINDOW_MARGIN;
  const heightAbove = window.height - bottom - insets.top - WINDOW_MARGIN;
  const estimatedHeight = itemCount * ESTIMATED_ITEM_HEIGHT * window.fontScale;

  return heightBelow >= Math.min(estimatedHeight, heightAbove)
    ? { left, width, top, maxHeight: Math.min(heightBelow, MAX_HEIGHT) }
    : { left, width, bottom, maxHeight: Math.min(heightAbove, MAX_HEIGHT) };
}
