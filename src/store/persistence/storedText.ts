import type { Codec } from './codec/tupleCodec';

/** Starts every stored value. Raise it, with a migration, whenever an encoding changes. */
const FORMAT_PREFIX = '1|';

export function addFormatVersion(payload: string): string {
  return FORMAT_PREFIX + payload;
}

/** Returns the payload of `text`. Throws when `text` is missing or has another format version. */
export function removeFormatVersion(text: string | null): string {
  if (!text?.startsWith(FORMAT_PREFIX)) {
    throw new TypeError(`stored text must start with ${FORMAT_PREFIX}, got ${text?.slice(0, 8)}`);
  }
  return text.slice(FORMAT_PREFIX.length);
}

export function serializeValue<Value>(codec: Codec<Value>, value: Value): string {
  return addFormatVersion(JSON.stringify(codec.encode(value)));
}

export function deserializeValue<Value>(codec: Codec<Value>, text: string | null): Value {
  return codec.decode(JSON.parse(removeFormatVersion(text)));
}
