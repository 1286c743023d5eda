const { readBuildSettings } = require('./buildSettings');

function createSettingsOverride(isRelease) {
  const { apiUrl, mapboxToken } = readBuildSettings(process.env, isRelease);
  return {
    test: './index.ts',
    plugins: [['transform-define', { API_URL: apiUrl, MAPBOX_TOKEN: mapboxToken }]],
  };
}

module.exports = api => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // Must stay last.
    'react-native-worklets/plugin',
  ],
  // Tests pass their own settings to the runtime.
  overrides: api.env('test') ? [] : [createSettingsOverride(api.env('production'))],
});
