module.exports = {
  // `npx react-native-asset` links these files into android/ and ios/; its output is committed.
  assets: ['./src/assets/fonts'],
};
