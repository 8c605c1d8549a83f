const path = require('node:path');

const from = (folder) => path.join(__dirname, folder);
const alias = {
  '@': from('src'),
  '@protocol': from('../protocol'),
  '@chip': from('../chip'),
  '@vision': from('../vision'),
  '@demo': from('../demo'),
};

module.exports = (api) => {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    plugins: [['module-resolver', { alias }]],
  };
};
