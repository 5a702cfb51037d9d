const expo = lazyImports => [
  'babel-preset-expo',
  {jsxImportSource: 'nativewind', lazyImports},
];

const isAppSource = file =>
  /[\\/](src[\\/]|App\.tsx)/.test(file) && !/node_modules|__tests__/.test(file);

module.exports = api => ({
  presets: [expo(false), 'nativewind/babel'],
  // Under Jest the app loads a library at first use, as it does under Metro.
  overrides: api.env('test')
    ? [{test: isAppSource, presets: [expo(true)]}]
    : [],
});
