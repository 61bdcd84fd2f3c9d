const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const repositoryRoot = path.resolve(__dirname, '../..');
const config = getDefaultConfig(__dirname);

config.watchFolders = [repositoryRoot];
config.resolver.blockList = [...config.resolver.blockList, /[\\/]server[\\/](\.venv|var)[\\/]/];

module.exports = config;
