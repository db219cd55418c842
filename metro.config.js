const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.resolver.assetExts.push('wasm');

config.resolver.resolveRequest = (context, name, platform) => {
  // The package's exports name only the phone's chart.
  if (platform === 'web' && name === '@wuba/react-native-echarts/svgChart') {
    return { type: 'sourceFile', filePath: require.resolve(name).replace(/\.js$/, '.web.js') };
  }
  // The same icons as plain SVG, which a browser draws much faster than through react-native-svg.
  if (platform === 'web' && name.startsWith('lucide-react-native/icons/')) {
    const icon = `lucide-react/dist/esm/icons/${name.split('/').pop()}.mjs`;
    return context.resolveRequest(context, icon, platform);
  }
  // jschardet's default build needs Node's zlib, which phones lack too.
  if (name === 'jschardet') {
    return context.resolveRequest(
      { ...context, unstable_conditionNames: ['browser'] },
      name,
      platform,
    );
  }
  // sqlite-wasm names its workers without "./", which Metro takes for a package.
  const target = /^sqlite3-[\w-]+\.m?js$/.test(name) ? `./${name}` : name;
  return context.resolveRequest(context, target, platform);
};

module.exports = config;
