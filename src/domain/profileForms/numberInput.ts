import { z } from 'zod';
import type { BpmRange } from '../zones';

/** The zero of each script that phone keypads offer. Unicode encodes 1–9 directly after it. */
const ZERO_DIGITS = [...'٠۰०০੦૦୦௦౦೦൦๐໐༠၀០０'];
/** Whitespace, and the zero-width and direction marks that pasted text can carry. */
const INVISIBLE_CHARACTERS = /[\s\u200b-\u200f]/g;
const DECIMAL_SEPARATORS = /[,٫，．]/g;
const UNIT_SUFFIXES = { bpm: /bpm$/i, minutes: /min(ute)?s?\.?$/i };

type Unit = keyof typeof UNIT_SUFFIXES;

function toAsciiDigit(character: string): string {
  const digit = ZERO_DIGITS.map((zero) => character.charCodeAt(0) - zero.charCodeAt(0)).find(
    (offset) => offset >= 0 && offset <= 9,
  );
  return digit === undefined ? character : String(digit);
}

/** Accepts spaces, a decimal comma, non-ASCII digits and a trailing `unit`. Null for other text. */
export function parseTypedNumber(text: string, unit?: Unit): number | null {
  const normalizedText = [...text.replace(INVISIBLE_CHARACTERS, '')]
    .map(toAsciiDigit)
    .join('')
    .replace(DECIMAL_SEPARATORS, '.');
  const numberText = unit ? normalizedText.replace(UNIT_SUFFIXES[unit], '') : normalizedText;
  // Three digits after the separator could be a thousands group, so they are not read as decimals.
  return /^-?\d+(\.\d{0,2})?$/.test(numberText) ? Number(numberText) : null;
}

export function toInputText(value: number | null): string {
  return value === null ? '' : String(value);
}

export function createIntegerSchema(
  min: number,
  max: number,
  unit: Unit,
): z.ZodType<number, string> {
  const rangeMessage = `Enter ${min} to ${max} ${unit}.`;
  return z
    .string()
    .trim()
    .min(1, rangeMessage)
    .transform((text) => parseTypedNumber(text, unit))
    .pipe(
      z
        .number('Enter one number, in digits.')
        .min(min, rangeMessage)
        .max(max, rangeMessage)
        .int('Enter a whole number.'),
    );
}

export function createBpmSchema({ lowBpm, highBpm }: BpmRange): z.ZodType<number, string> {
  return createIntegerSchema(lowBpm, highBpm, 'bpm');
}

/** Blank text is null. */
export function createOptionalBpmSchema(limits: BpmRange): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(createBpmSchema(limits).nullable());
}
