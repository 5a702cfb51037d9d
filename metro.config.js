const {getDefaultConfig} = require('expo/metro-config');
const {withNativeWind} = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// A module is evaluated at first use, so Home paints before the borders,
// dictionaries, GL and Bluetooth load.
config.transformer.getTransformOptions = async () => ({
  transform: {experimentalImportSupport: true, inlineRequires: true},
});

module.exports = withNativeWind(config, {input: './global.css', inlineRem: 16});
