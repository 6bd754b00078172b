// @react-native/babel-preset alone fails on the `export * as` syntax in zod 4.
module.exports = { presets: ['babel-preset-expo'] };
