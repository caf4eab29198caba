/** Repeatable choices from a seed (the mulberry32 generator). */
export function seededRandom(seed) {
  let state = seed;
  function below(limit) {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return Math.floor((((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32) * limit);
  }
  const oneOf = (choices) => choices[below(choices.length)];
  return {
    below,
    oneOf,
    oneIn: (times) => below(times) === 0,
    /** Picks a key of `{ key: weight }`. */
    weighted: (weights) => oneOf(Object.entries(weights).flatMap(([key, weight]) => Array(weight).fill(key))),
    uuid: () => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => below(16).toString(16)),
  };
}
