module.exports = {
  // zustand's ES module build reads import.meta, which a plain script on the web cannot.
  presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]],
};
