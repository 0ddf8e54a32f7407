const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// The API's address is compiled in, and a warm cache would otherwise ship the one before.
config.cacheVersion = [process.env.EXPO_PUBLIC_API_URL, process.env.EXPO_PUBLIC_API_PORT].join();

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
