module.exports = {
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS, so the import() behind React.lazy must become require().
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
