/** Works each answer out once, and keeps it for as long as its key lives. */
export function memoized<K extends object, T>(derive: (key: K) => T): (key: K) => T {
  const known = new WeakMap<K, T>();
  return (key) => {
    if (!known.has(key)) known.set(key, derive(key));
    return known.get(key) as T;
  };
}
