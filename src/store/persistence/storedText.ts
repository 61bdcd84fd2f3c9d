import type { Codec } from './codec/tupleCodec';

/** Starts every stored value. Raise it, with a migration, whenever an encoding changes. */
const FORMAT_PREFIX = '1|';

export function serializeValue<Value>(codec: Codec<Value>, value: Value): string {
  return FORMAT_PREFIX + JSON.stringify(codec.encode(value));
}

/** Throws when `text` is missing, has another format version or fails validation. */
export function deserializeValue<Value>(codec: Codec<Value>, text: string | null): Value {
  if (!text?.startsWith(FORMAT_PREFIX)) {
    throw new TypeError(`stored text must start with ${FORMAT_PREFIX}, got ${text?.slice(0, 8)}`);
  }
  return codec.decode(JSON.parse(text.slice(FORMAT_PREFIX.length)));
}
