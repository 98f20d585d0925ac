module.exports = {
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS, so lazy screens and strings load through `require` there.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
