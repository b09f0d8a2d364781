const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// common/ is shared with the server, and takes its libraries from this app when bundled here.
config.watchFolders = [path.join(__dirname, '../common')];
config.resolver.nodeModulesPaths = [path.join(__dirname, 'node_modules')];

config.resolver.assetExts.push('woff2');

// On the web a module runs when it is first used, so that opening one screen does not wait for all.
config.transformer.getTransformOptions = async (entryFiles, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
});

// Only this switch leads to the stand-in, so no release bundle can hold it.
if (process.env.STAND_IN) {
  config.resolver.resolveRequest = (context, name, platform) => {
    const isEntry = name === './App' && context.originModulePath === path.join(__dirname, 'index.js');
    return context.resolveRequest(context, isEntry ? './standIn/StandInApp' : name, platform);
  };
}

module.exports = config;
