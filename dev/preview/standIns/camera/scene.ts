import sceneMarkup from './scene.svg?raw';

// Each orientation crops the drawing to 4:3.
const FULL_VIEW_BOX = 'viewBox="0 0 1200 1320"';
const PORTRAIT_VIEW_BOX = 'viewBox="132 70 936 1248" width="1536" height="2048"';
const LANDSCAPE_VIEW_BOX = 'viewBox="0 250 1200 900" width="2048" height="1536"';

/** A data URL of the drawn family in front of their lit house. */
export function createSceneUrl(isLandscape: boolean): string {
  const viewBox = isLandscape ? LANDSCAPE_VIEW_BOX : PORTRAIT_VIEW_BOX;
  return `data:image/svg+xml,${encodeURIComponent(sceneMarkup.replace(FULL_VIEW_BOX, viewBox))}`;
}
