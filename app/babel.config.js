const alias = {
  '@': './src',
  '@protocol': '../protocol',
  '@chip': '../chip',
  '@vision': '../vision',
  '@demo': '../demo',
};

module.exports = (api) => {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    // Silent, because it cannot see platform twins. Metro and Jest report a missing file.
    plugins: [['module-resolver', { alias, cwd: __dirname, loglevel: 'silent' }]],
  };
};
