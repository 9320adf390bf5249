const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { hashMigrations } = require('./scripts/hashMigrations');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  cacheVersion: hashMigrations(),
});
