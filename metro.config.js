const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.resolver.assetExts.push('wasm');

config.resolver.resolveRequest = (context, name, platform) => {
  // sqlite-wasm names its workers without "./", which Metro takes for a package.
  const target = /^sqlite3-[\w-]+\.m?js$/.test(name) ? `./${name}` : name;
  return context.resolveRequest(context, target, platform);
};

module.exports = config;
