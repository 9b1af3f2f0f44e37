import * as v from 'valibot';

export const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
export const timeMsSchema = v.pipe(v.number(), v.finite(), v.minValue(0));
export const nonEmptyStringSchema = v.pipe(v.string(), v.nonEmpty());
export const uuidSchema = v.pipe(v.string(), v.uuid());
/** A SHA-256 digest or a nonce. The output is lowercase. */
export const hex32BytesSchema = v.pipe(v.string(), v.toLowerCase(), v.regex(/^[0-9a-f]{64}$/));
