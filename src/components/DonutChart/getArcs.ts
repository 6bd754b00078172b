import { sum } from 'es-toolkit/math';

interface Arc {
  /** Distances along the ring, clockwise from the top. */
  start: number;
  length: number;
}

const GAP_LENGTH = 3;
const MIN_ARC_LENGTH = 2;

/**
 * Divides `circumference` among `values`. Gaps separate arcs of similar color,
 * and every positive value stays visible. A zero has an arc of length 0.
 */
export function getArcs(values: number[], circumference: number): Arc[] {
  const total = sum(values);
  const visibleCount = values.filter(value => value > 0).length;
  const gapLength = visibleCount > 1 ? GAP_LENGTH : 0;
  const sharedLength =
    circumference - visibleCount * (gapLength + MIN_ARC_LENGTH);
  let nextStart = gapLength / 2;

  return values.map(value => {
    const start = nextStart;
    if (value === 0) {
      return { start, length: 0 };
    }
    const length = MIN_ARC_LENGTH + (value / total) * sharedLength;
    nextStart += length + gapLength;
    return { start, length };
  });
}
