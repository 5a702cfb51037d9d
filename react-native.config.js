module.exports = {
  dependencies: {
    // iOS positions come from modules/windshield; docs/building.md says why.
    '@react-native-community/geolocation': {platforms: {ios: null}},
  },
};
