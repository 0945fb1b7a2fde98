// Jest takes one resolver, and React Native and Worklets each supply their own.
const resolveWithReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWithWorklets = require('react-native-worklets/jest/resolver');

module.exports = (request, options) =>
  resolveWithWorklets(request, {
    ...options,
    defaultResolver: (innerRequest, innerOptions) =>
      resolveWithReactNative(innerRequest, {
        ...innerOptions,
        defaultResolver: options.defaultResolver,
      }),
  });
