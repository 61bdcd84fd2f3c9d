import { createInvalidDataError } from './guards';
import type { Guard } from './guards';

export interface Codec<Value> {
  encode(value: Value): unknown;
  /** Throws when `stored` is not an encoded value. */
  decode(stored: unknown): Value;
}

/** Stores an object as an array. The order of `guards` is the stored format: never change it. */
export function createTupleCodec<Value>(
  guards: NoInfer<Record<keyof Value & string, Guard>>,
): Codec<Value> {
  const names = Object.keys(guards) as (keyof Value & string)[];
  return {
    encode: (value) => names.map((name) => value[name]),
    decode(stored) {
      if (!Array.isArray(stored)) throw createInvalidDataError('tuple', stored);
      const value = {} as Value;
      names.forEach((name, index) => {
        if (!guards[name](stored[index])) throw createInvalidDataError(name, stored[index]);
        value[name] = stored[index];
      });
      return value;
    },
  };
}
