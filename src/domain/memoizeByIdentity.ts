/** Memoizes a function of one immutable object. A result lives only as long as its argument. */
export function memoizeByIdentity<Argument extends object, Result extends object | string>(
  computeResult: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const cache = new WeakMap<Argument, Result>();
  return (argument) => {
    let result = cache.get(argument);
    if (!result) {
      result = computeResult(argument);
      cache.set(argument, result);
    }
    return result;
  };
}
