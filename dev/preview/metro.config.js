const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// Metro watches only workspaces by default.
config.watchFolders.push(path.join(__dirname, "../standins"));

module.exports = config;
