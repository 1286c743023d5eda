import sceneMarkup from './scene.svg?raw';

// The drawing is square, and each orientation crops it to 4:3.
const SQUARE_VIEW_BOX = 'viewBox="0 0 1200 1200"';
const PORTRAIT_VIEW_BOX = 'viewBox="150 0 900 1200" width="1536" height="2048"';
const LANDSCAPE_VIEW_BOX = 'viewBox="0 190 1200 900" width="2048" height="1536"';

/** A data URL of the drawn family in front of their lit house. */
export function createSceneUrl(isLandscape: boolean): string {
  const viewBox = isLandscape ? LANDSCAPE_VIEW_BOX : PORTRAIT_VIEW_BOX;
  return `data:image/svg+xml,${encodeURIComponent(sceneMarkup.replace(SQUARE_VIEW_BOX, viewBox))}`;
}
