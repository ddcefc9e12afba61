module.exports = {
  // The preset adds the worklets plugin when react-native-worklets is installed.
  presets: ['babel-preset-expo'],
};
