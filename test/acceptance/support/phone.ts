import type { Activity, Conditions } from '@glimmerlane/dev/preview/simulator/simulator';
import type { Browser, BrowserContextOptions, Page } from 'playwright-core';

export const SMALL_SCREEN = { width: 320, height: 568 };
export const REGULAR_SCREEN = { width: 390, height: 844 };

// Clips are still read and decoded, but end within milliseconds.
const FAST_PLAYBACK_RATE = 500;

/** One simulated phone, with its own storage. */
export class Phone {
  readonly page: Page;
  /** Uncaught exceptions in the app. */
  readonly pageErrors: Error[] = [];

  constructor(page: Page) {
    this.page = page;
    page.on('pageerror', error => this.pageErrors.push(error));
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Ignores screens that are lower in the stack. */
  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async tapButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name }).click();
  }

  async fillField(name: string, value: string) {
    await this.page.getByLabel(name, { exact: true }).filter({ visible: true }).fill(value);
  }

  async waitForText(text: string | RegExp) {
    await this.getText(text).first().waitFor();
  }

  async setConditions(conditions: Partial<Conditions>) {
    await this.page.evaluate(values => window.simulator.conditions.setState(values), conditions);
  }

  getActivity(): Promise<Activity> {
    return this.page.evaluate(() => window.simulator.activity.getState());
  }

  async openLink(url: string) {
    await this.page.evaluate(link => window.simulator.events.emit('url', link), url);
  }

  async waitForLaunch() {
    await this.page.getByRole('tab', { name: 'Explore' }).waitFor();
  }

  /** Discards everything in memory, as killing the app does. */
  async restartApp() {
    await this.page.reload();
    await this.waitForLaunch();
  }

  async close() {
    await this.page.context().close();
  }
}

/** Reduced motion and a low pixel ratio are the defaults, because the map is drawn in software. */
export async function openPhone(
  browser: Browser,
  previewUrl: string,
  options: BrowserContextOptions = {},
) {
  const context = await browser.newContext({
    viewport: REGULAR_SCREEN,
    deviceScaleFactor: 0.5,
    hasTouch: true,
    reducedMotion: 'reduce',
    ...options,
  });
  const phone = new Phone(await context.newPage());
  await phone.page.goto(`${previewUrl}phone.html`);
  await phone.waitForLaunch().catch(error => {
    throw phone.pageErrors[0] ?? error;
  });
  await phone.setConditions({ playbackRate: FAST_PLAYBACK_RATE });
  return phone;
}
