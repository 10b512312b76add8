/* global __dirname */
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = async (_entries, { dev, platform }) => {
  // Only a development build can find its server by itself, and phones refuse plain http.
  if (!dev && platform !== 'web' && !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
    throw new Error("A release build needs EXPO_PUBLIC_API_URL: your server's https address");
  }
  // A module runs when it is first used rather than at the start, which brings the first card sooner.
  return { transform: { experimentalImportSupport: true, inlineRequires: true } };
};

module.exports = config;
