import { MAP_FONT_STACK } from '@glimmerlane/core/model/tiles';
import { EditorMap } from '@glimmerlane/mobile/src/components/map/EditorMap';
import { ExploreMap } from '@glimmerlane/mobile/src/components/map/ExploreMap';
import { WalkMap } from '@glimmerlane/mobile/src/components/map/WalkMap';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import styleSpec from '@maplibre/maplibre-gl-style-spec/dist/latest.json';
import { screen } from '@testing-library/react-native';
import { createSamplePack } from '../../support/samplePack';
import { getMap } from '../support/mapQueries';
import { renderMap } from '../support/renderMap';
import { startRuntime } from '../support/startRuntime';

/** The engines that @maplibre/maplibre-react-native pins. */
const NATIVE_VERSIONS = { android: '13.6.1', ios: '6.31.0' };

const { pack } = createSamplePack();
const walkMap = <WalkMap pack={pack} progressM={0} legEndM={60} cameraMode="overview" />;
const editorMap = <EditorMap {...pack} initialBounds={pack.bounds} />;
const exploreMap = <ExploreMap trails={[pack]} target={{ bounds: pack.bounds, maxZoom: 16 }} />;

/** The basemap with every overlay added, as a map view ends up with it. */
async function renderStyle(element, mapboxToken = null) {
  await renderMap(await startRuntime({ mapboxToken }), element);
  const { mapStyle, overlays } = getMap().props;
  const overlaySources = overlays.map(({ id, data }) => [id, { type: 'geojson', data }]);
  const overlayLayers = overlays.flatMap(({ id, layers }) =>
    layers.map(layer => ({ ...layer, source: id })),
  );
  return {
    ...mapStyle,
    sources: { ...mapStyle.sources, ...Object.fromEntries(overlaySources) },
    layers: [...mapStyle.layers, ...overlayLayers],
  };
}

function isSupportedNatively(definition, capability = 'basic functionality') {
  return Object.entries(NATIVE_VERSIONS).every(([platform, pinnedVersion]) => {
    const version = definition['sdk-support'][capability]?.[platform];
    return (
      /^\d/.test(version) && version.localeCompare(pinnedVersion, 'en', { numeric: true }) <= 0
    );
  });
}

function listOperators(value) {
  if (!Array.isArray(value)) return [];
  const operators = value[0] in styleSpec.expression_name.values ? [value[0]] : [];
  return [...operators, ...value.flatMap(listOperators)];
}

function listUnsupportedFeatures({ type, filter, paint, layout }) {
  const definitions = { ...styleSpec[`paint_${type}`], ...styleSpec[`layout_${type}`] };
  const properties = { ...paint, ...layout };
  const unsupportedProperties = Object.keys(properties).filter(name => {
    const isDataDriven = listOperators(properties[name]).includes('get');
    const definition = definitions[name.replace(/-transition$/, '')];
    return !isSupportedNatively(definition, isDataDriven ? 'data-driven styling' : undefined);
  });
  const unsupportedOperators = [filter, ...Object.values(properties)]
    .flatMap(listOperators)
    .filter(operator => !isSupportedNatively(styleSpec.expression_name.values[operator]));
  return [...unsupportedProperties, ...unsupportedOperators];
}

describe.each([
  ['Walk', walkMap, null],
  ['the editor', editorMap, null],
  ['Explore on Mapbox', exploreMap, 'test-token'],
])('the style of %s', (_name, element, mapboxToken) => {
  test('is valid by the style specification', async () => {
    expect(validateStyleMin(await renderStyle(element, mapboxToken))).toEqual([]);
  });

  test('uses only what both native engines support', async () => {
    const { layers } = await renderStyle(element, mapboxToken);

    expect(layers.flatMap(listUnsupportedFeatures)).toEqual([]);
  });

  test('has no icon-padding, which the Android bridge cannot read as a number', async () => {
    expect(JSON.stringify(await renderStyle(element, mapboxToken))).not.toContain('icon-padding');
  });

  test('names the one shipped font on every text layer', async () => {
    const { layers } = await renderStyle(element, mapboxToken);

    const textLayers = layers.filter(({ layout }) => layout?.['text-field']);
    expect(new Set(textLayers.flatMap(({ layout }) => layout['text-font']))).toEqual(
      new Set([MAP_FONT_STACK]),
    );
  });
});

test('the native support check reports a property that only the browser has', () => {
  expect(listUnsupportedFeatures({ type: 'symbol', layout: { 'icon-overlap': 'always' } })).toEqual(
    ['icon-overlap'],
  );
});

test("every URL in a walk's style is a file in its pack", async () => {
  const style = await renderStyle(walkMap, 'test-token');

  expect(JSON.stringify(style).match(/\w+:\/\/[^"]+/g)).toEqual([
    `file:///documents/packs/${pack.id}/1/glyphs/{fontstack}/{range}.pbf`,
    `file:///documents/packs/${pack.id}/1/tiles/{z}/{x}/{y}.pbf`,
  ]);
});

test.each([
  [null, '© OpenStreetMap contributors'],
  ['test-token', '© Mapbox © OpenStreetMap'],
])('with the Mapbox token %s, Explore credits "%s"', async (mapboxToken, credit) => {
  await renderStyle(exploreMap, mapboxToken);

  expect(screen.getByText(credit)).toBeOnTheScreen();
});
