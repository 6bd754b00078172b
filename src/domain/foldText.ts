/** Letters that Unicode normalization does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
  ł: 'l',
  đ: 'd',
};

/** Removes case and accents, so that `Größe` and `grosse` compare equal. */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (!/[\u0080-\uffff]/.test(lowerCaseText)) {
    return lowerCaseText;
  }
  return lowerCaseText
    .normalize('NFD')
    .replace(
      /[\u0300-\u036fßøæœıłđ]/g,
      letter => LETTER_REPLACEMENTS[letter] ?? '',
    );
}
