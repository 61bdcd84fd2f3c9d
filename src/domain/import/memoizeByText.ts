/** Caches `parse` by its argument. An export repeats a few hundred cell values over all its rows. */
export function memoizeByText<Result extends NonNullable<unknown> | null>(
  parse: (text: string) => Result,
): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    let result = results.get(text);
    if (result === undefined) {
      result = parse(text);
      results.set(text, result);
    }
    return result;
  };
}
