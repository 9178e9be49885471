const { existsSync } = require('node:fs');
const path = require('node:path');

const { createMetroConfig } = require('../createMetroConfig');

// Expo reads only this directory's .env, and the Mapbox token is in the repository's.
const envFilePath = path.resolve(__dirname, '../../.env');

if (existsSync(envFilePath)) {
  process.loadEnvFile(envFilePath);
}

module.exports = createMetroConfig(__dirname);
