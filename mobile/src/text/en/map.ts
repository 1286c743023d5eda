export const map = {
  credits: {
    openStreetMap: '© OpenStreetMap contributors',
    mapbox: '© Mapbox © OpenStreetMap',
  },
  editorLabel: 'Map of your stops and route',
  exploreLabel: 'Map of trails',
  previewLabel: 'Map of the route of {{name}}',
  walkLabel: 'Map of your walk round {{name}}',
};
