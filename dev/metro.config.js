const dotenv = require('dotenv');
const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const repositoryRoot = path.resolve(__dirname, '..');

// Expo loads .env only from its project root, which here is dev/.
dotenv.config({ path: path.join(repositoryRoot, '.env'), quiet: true });

const config = getDefaultConfig(__dirname);
config.watchFolders = [repositoryRoot];

module.exports = config;
