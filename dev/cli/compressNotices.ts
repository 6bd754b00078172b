import type {
  CompressedNotices,
  Notice,
} from '../../src/screens/Acknowledgments/noticeCompression';

/** Drops rules and joins hard-wrapped lines, so that the text reflows on any width. */
function splitParagraphs(text: string): string[] {
  return text
    .replace(/^[-=]{5,}\s*$/gm, '')
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim());
}

export function compressNotices(notices: readonly Notice[]): CompressedNotices {
  const paragraphs = [
    ...new Set(notices.flatMap(notice => splitParagraphs(notice.text))),
  ];
  return {
    paragraphs,
    notices: notices.map(({ text, ...notice }) => ({
      ...notice,
      paragraphIndexes: splitParagraphs(text).map(paragraph =>
        paragraphs.indexOf(paragraph),
      ),
    })),
  };
}
