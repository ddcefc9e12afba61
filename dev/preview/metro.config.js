const path = require('node:path');

const {getDefaultConfig} = require('expo/metro-config');

const repositoryRoot = path.resolve(__dirname, '../..');
const config = getDefaultConfig(__dirname);

config.watchFolders = [
  'assets',
  'node_modules',
  'packages',
  'src',
  'web/src',
].map(directory => path.join(repositoryRoot, directory));
// Serves Skia's canvaskit.wasm from node_modules like any other asset.
config.resolver.assetExts.push('wasm');

module.exports = config;
