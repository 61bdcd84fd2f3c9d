/** Plain runtime checks for stored data. A schema library is too slow for a whole history. */
export type Guard = (value: unknown) => boolean;

export const isString: Guard = (value) => typeof value === 'string';
export const isNumber: Guard = (value) => typeof value === 'number';
export const isBoolean: Guard = (value) => typeof value === 'boolean';

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

export function allowNull(guard: Guard): Guard {
  return (value) => value === null || guard(value);
}

export function createEnumGuard(values: readonly unknown[]): Guard {
  return (value) => values.includes(value);
}

export function createArrayGuard(guard: Guard): Guard {
  return (value) => Array.isArray(value) && value.every(guard);
}

export function createRecordGuard(guard: Guard): Guard {
  return (value) => isObject(value) && Object.values(value).every(guard);
}

export function createObjectGuard(guards: Record<string, Guard>): Guard {
  const fields = Object.entries(guards);
  return (value) => isObject(value) && fields.every(([name, guard]) => guard(value[name]));
}

export function createInvalidDataError(description: string, value: unknown): TypeError {
  return new TypeError(`stored ${description} is invalid, got ${JSON.stringify(value)}`);
}
