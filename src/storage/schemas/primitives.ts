import * as v from '@badrap/valita';

import { isLocalDate } from '@/domain/localDate';
import { countCodePoints } from '@/domain/text';
import { isLocalTime } from '@/domain/timeZone';

export const localDateSchema = v.string().assert(isLocalDate, 'expected a date as yyyy-MM-dd');

export const localTimeSchema = v.string().assert(isLocalTime, 'expected a time as HH:mm');

export const timestampSchema = v
  .string()
  .assert((text) => !Number.isNaN(Date.parse(text)), 'expected an ISO 8601 instant');

export function createEnumSchema<Value extends string | number>(
  values: readonly Value[],
): v.Type<Value> {
  return v.union(...values.map((value) => v.literal(value)));
}

export function createTextSchema(maxLength: number): v.Type<string> {
  return v.string().assert(
    // `length` is an upper bound of the code point count and costs nothing.
    (text) => text.length <= maxLength || countCodePoints(text) <= maxLength,
    `expected at most ${maxLength} code points`,
  );
}
