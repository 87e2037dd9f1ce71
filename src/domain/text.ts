import * as v from 'valibot';

export function isBlank(text: string): boolean {
  return text.trim() === '';
}

export function convertBlankToNull(text: string): string | null {
  return isBlank(text) ? null : text;
}

/** Limits count Unicode code points, as SQLite's `length()` does, so an emoji is one character. */
export function createTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    // SQLite ends a bound string at a NUL character, which would drop the text after it.
    v.transform((text) => text.replaceAll('\0', '')),
    v.check(
      (text) => text.length <= maxLength || Array.from(text).length <= maxLength,
      `text is longer than ${maxLength} characters`,
    ),
  );
}
