/** Caches `compute` by the identity of its argument, for as long as that argument is reachable. */
export function memoizeByIdentity<Argument extends object, Result>(
  compute: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const cache = new WeakMap<Argument, { result: Result }>();
  return (argument) => {
    const cached = cache.get(argument);
    if (cached) return cached.result;
    const result = compute(argument);
    cache.set(argument, { result });
    return result;
  };
}
