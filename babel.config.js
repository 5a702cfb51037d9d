module.exports = api => ({
  presets: [
    [
      'babel-preset-expo',
      // Jest then loads a library at first use, as Metro does.
      {jsxImportSource: 'nativewind', lazyImports: api.env('test')},
    ],
    'nativewind/babel',
  ],
});
