const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The server's virtual environment holds tens of thousands of files, none of
// which is a module. Without this entry Metro crawls and watches them.
config.resolver.blockList = [
  ...config.resolver.blockList,
  /(^|[\\/])\.venv([\\/]|$)/,
];

module.exports = config;
