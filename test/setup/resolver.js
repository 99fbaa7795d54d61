const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

/** `@firebase/auth` is excluded: only its React Native build has `getReactNativePersistence`. */
const FIREBASE_PACKAGE = /^(firebase\/|@firebase\/(?!auth))/;

/** Resolves Firebase to its Node build, since its other builds are ES modules. */
module.exports = function resolveModule(request, options) {
  if (FIREBASE_PACKAGE.test(request)) {
    const conditions = ['node', 'require', 'default'];
    return options.defaultResolver(request, { ...options, conditions });
  }
  // Metro bundles this source through the package's `react-native` field.
  if (request === '@gorhom/bottom-sheet') {
    return resolveWorklets(`${request}/src`, options);
  }
  return request.startsWith('react-native/')
    ? resolveReactNative(request, options)
    : resolveWorklets(request, options);
};
