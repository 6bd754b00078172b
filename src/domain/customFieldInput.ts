import {
  isValidCustomValue,
  type CustomField,
  type CustomFieldType,
} from './customField';
import { formatDecimalInput, parseDecimalInput } from './decimalInput';

/** A custom field whose `value` is the text as typed, or '' when empty. */
export type CustomFieldInput = Omit<CustomField, 'value'> & { value: string };

export function createBlankCustomField(id: string): CustomFieldInput {
  return { id, label: '', type: 'text', value: '', file: null };
}

export function formatCustomValue(
  { type, value }: CustomField,
  decimalSeparator: string,
): string {
  const text = value ?? '';
  return type === 'number' ? formatDecimalInput(text, decimalSeparator) : text;
}

export function parseCustomValue(
  type: CustomFieldType,
  text: string,
  decimalSeparator: string,
): string | null {
  const value = text.trim();
  if (value === '') {
    return null;
  }
  return type === 'number' ? parseDecimalInput(value, decimalSeparator) : value;
}

/** Returns whether `field` keeps its value or file when it becomes a `type`. */
export function isLosslessConversion(
  field: CustomFieldInput,
  type: CustomFieldType,
  decimalSeparator: string,
): boolean {
  if (field.file) {
    return type === 'attachment';
  }
  const value = parseCustomValue(type, field.value, decimalSeparator);
  return value === null || isValidCustomValue(type, value);
}
