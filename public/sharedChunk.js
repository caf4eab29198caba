// Expo loads the code that lazy screens share before the app starts. The build puts this script in that
// chunk's place, and it fetches the chunk ahead of the first lazy screen instead.
{
  const { chunk } = document.currentScript.dataset;
  let load;

  // Expo sets this global as the app starts, and every `import()` calls it.
  Object.defineProperty(globalThis, '__loadBundleAsync', {
    set(expoLoader) {
      load = expoLoader;
    },
    get: () => (path) => load(chunk).then(() => load(path)),
  });
}
