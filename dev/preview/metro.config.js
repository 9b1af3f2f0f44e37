const { escapeRegExp } = require('es-toolkit');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const path = require('node:path');

const repositoryRoot = path.resolve(__dirname, '../..');
const config = getDefaultConfig(__dirname);
config.watchFolders = [repositoryRoot];
// A recording changes its file 20 times a second, and each change would reach Metro's file watcher.
const outputPatterns = ['.dev-data', 'build'].map(name => new RegExp(`^${escapeRegExp(path.join(repositoryRoot, name, path.sep))}`));
config.resolver.blockList = [config.resolver.blockList, outputPatterns].flat();

module.exports = withNativeWind(config, {
    input: path.join(repositoryRoot, 'global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
});
