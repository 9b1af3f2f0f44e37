const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// NativeWind's default inlineRem of 14 would shrink Tailwind's spacing scale by 12.5%.
module.exports = withNativeWind(getDefaultConfig(__dirname), { input: './global.css', inlineRem: 16, disableTypeScriptGeneration: true });
