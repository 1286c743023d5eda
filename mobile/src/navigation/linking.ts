import { parseTrailCode } from '@glimmerlane/core/rules/trailCode';
import type { NavigationContainerRef } from '@react-navigation/native';
import type { AppLifecycle } from '../device/lifecycle/AppLifecycle';
import { openAboveTabs } from './openAboveTabs';
import type { RootRoutes } from './routes';

/**
 * Opens `trail:` links, the launch link included. They go through the parser that Scan uses, which
 * accepts more spellings than React Navigation's prefix matching. Returns the unsubscriber.
 */
export function subscribeToTrailLinks(
  lifecycle: AppLifecycle,
  navigation: NavigationContainerRef<RootRoutes>,
): () => void {
  function openLink(url: string | null): void {
    const trailId = url === null ? null : parseTrailCode(url);
    if (trailId !== null) openAboveTabs(navigation, 'TrailDetail', { trailId });
  }

  void lifecycle.getInitialUrl().then(openLink);
  return lifecycle.subscribeToUrls(openLink);
}
