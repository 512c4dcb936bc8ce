// On iOS this library has no volume keys, and needs changes to the AppDelegate for the rest.
module.exports = { dependencies: { "react-native-keyevent": { platforms: { ios: null } } } };
