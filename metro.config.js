const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  // The native default of 14 would make every Tailwind spacing step smaller than in the design.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
