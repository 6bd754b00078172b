/**
 * Decides between two conventions, such as day first and month first, from all
 * the cells of a column. A cell that only one convention can read is evidence
 * for it. Without evidence, or with evidence for both, the result is a cell to
 * ask the user about.
 */
export function findColumnConvention<Convention extends string>(
  readingsByCell: ReadonlyMap<string, Record<Convention, string | null>>,
  [first, second]: readonly [Convention, Convention],
): { convention: Convention } | { example: string } {
  let firstOnlyCell: string | undefined;
  let secondOnlyCell: string | undefined;
  let ambiguousCell: string | undefined;

  readingsByCell.forEach((readings, cell) => {
    if (readings[first] === readings[second]) {
      return;
    }
    if (readings[second] === null) {
      firstOnlyCell ??= cell;
    } else if (readings[first] === null) {
      secondOnlyCell ??= cell;
    } else {
      ambiguousCell ??= cell;
    }
  });

  if (firstOnlyCell && secondOnlyCell) {
    return { example: ambiguousCell ?? firstOnlyCell };
  }
  if (ambiguousCell && !firstOnlyCell && !secondOnlyCell) {
    return { example: ambiguousCell };
  }
  return { convention: secondOnlyCell ? second : first };
}
