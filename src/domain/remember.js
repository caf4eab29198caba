/** Wraps a costly function of one argument so that it runs once for each distinct value. */
export function remember(compute) {
  const results = new Map();
  return (key) => {
    if (!results.has(key)) results.set(key, compute(key));
    return results.get(key);
  };
}
