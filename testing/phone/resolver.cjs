const reactNativeResolver = require(require('jest-expo/jest-preset').resolver);
const workletsResolver = require('react-native-worklets/jest/resolver.js');

// Jest takes one resolver, and both packages need theirs.
module.exports = (request, options) =>
  workletsResolver(request, {
    ...options,
    defaultResolver: (path, narrowed) =>
      reactNativeResolver(path, { ...narrowed, defaultResolver: options.defaultResolver }),
  });
