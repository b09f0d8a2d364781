module.exports = {
  presets: ['babel-preset-expo'],
  // Metro gives import() its meaning in a bundle. Jest has no bundle, so there it becomes a require().
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
