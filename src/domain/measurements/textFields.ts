import { MAX_DESCRIPTION_LENGTH, MAX_GROUP_NAME_LENGTH, MAX_NAME_LENGTH } from '@/src/constants/limits';

/** The rules of each text input, for forms and commands alike. A name is one line and is required. */
const TEXT_FIELDS = {
  name: { isName: true, maxLength: MAX_NAME_LENGTH },
  groupName: { isName: true, maxLength: MAX_GROUP_NAME_LENGTH },
  description: { isName: false, maxLength: MAX_DESCRIPTION_LENGTH },
} as const;

export type TextFieldName = keyof typeof TEXT_FIELDS;

export type TextFieldError = { reason: 'nameRequired' | 'textTooLong'; maxLength: number; length: number };

/** Counts code points, so that an emoji counts once. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

export function normalizeText(field: TextFieldName, text: string): string {
  return (TEXT_FIELDS[field].isName ? text.replace(/\s+/g, ' ') : text).normalize('NFC').trim();
}

export function findTextError(field: TextFieldName, text: string): TextFieldError | null {
  const { isName, maxLength } = TEXT_FIELDS[field];
  const normalizedText = normalizeText(field, text);
  const length = countCharacters(normalizedText);
  if (isName && /^[\s\p{Cc}\p{Cf}]*$/u.test(normalizedText))
    return { reason: 'nameRequired', maxLength, length };
  return length > maxLength ? { reason: 'textTooLong', maxLength, length } : null;
}
