export interface Notice {
  name: string;
  /** An SPDX expression. */
  license: string;
  text: string;
}

/** Most licenses share their paragraphs, so each is stored once. */
export interface CompressedNotices {
  paragraphs: string[];
  notices: (Omit<Notice, 'text'> & { paragraphIndexes: number[] })[];
}

export function expandNotices({
  paragraphs,
  notices,
}: CompressedNotices): Notice[] {
  return notices.map(({ paragraphIndexes, ...notice }) => ({
    ...notice,
    text: paragraphIndexes.map(index => paragraphs[index]).join('\n\n'),
  }));
}
