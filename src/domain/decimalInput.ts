/** The result for text that is no number. Every schema rejects it. */
const NOT_A_NUMBER = 'NaN';

/**
 * Returns typed text as a decimal string, or `NaN`. A dot and a comma both
 * count, since the keypad follows the device's region and not the interface
 * language. `1.000` is rejected where a dot may be a thousands separator.
 */
export function parseDecimalInput(
  text: string,
  decimalSeparator: string,
): string {
  const [, sign = '', integer = '', separator, fraction = ''] =
    /^(-?)(\d*)(?:([.,])(\d*))?$/.exec(text.trim()) ?? [];
  const isAmbiguous =
    separator !== decimalSeparator &&
    fraction.length === 3 &&
    /^[1-9]\d{0,2}$/.test(integer);

  if (isAmbiguous || integer + fraction === '') {
    return NOT_A_NUMBER;
  }
  return sign + (integer || '0') + (fraction && `.${fraction}`);
}

export function formatDecimalInput(
  decimal: string,
  decimalSeparator: string,
): string {
  return decimal.replace('.', decimalSeparator);
}
