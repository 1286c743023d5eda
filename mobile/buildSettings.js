/** Validates the settings that Babel inlines into `index.ts`. */
function readBuildSettings(environment, isRelease) {
  const { API_URL: apiUrl = '', MAPBOX_TOKEN: mapboxToken = '' } = environment;
  // Both platforms block cleartext requests in a release build.
  const protocols = isRelease ? ['https:'] : ['https:', 'http:'];
  if (!URL.canParse(apiUrl) || !protocols.includes(new URL(apiUrl).protocol)) {
    throw new Error(
      `Set API_URL to the server's ${protocols.join(' or ')} URL, in the environment or in mobile/.env`,
    );
  }
  if (mapboxToken !== '' && !mapboxToken.startsWith('pk.')) {
    throw new Error('MAPBOX_TOKEN must be a public token ("pk."), because the bundle contains it');
  }
  return { apiUrl: new URL(apiUrl).href.replace(/\/+$/, ''), mapboxToken: mapboxToken || null };
}

module.exports = { readBuildSettings };
