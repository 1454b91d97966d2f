import type { Browser, BrowserContext, Geolocation, Page, ViewportSize } from 'playwright-core';

import { CHANGE_EVENT_TYPE } from '../../../dev/scenario';
import { launchChromium } from '../../../dev/server/chromium';
import { collectBrowserErrors } from './browserErrors';

const PHONE_VIEWPORT = { width: 390, height: 844 };
// Shorter than Jest's testTimeout, so that a failure names the locator that timed out.
const ACTION_TIMEOUT_MS = 20_000;
const METRO_SOCKET_URL = /\/(hot|message|expo-dev-plugins\/broadcast)$/;

interface PreviewOptions {
  /** URL parameters from dev/scenario.ts, such as `{ gps: 'denied', seed: 'demo' }`. */
  scenario?: Record<string, string>;
  /** Grants the browser's location permission; `page.context().setGeolocation` then moves the position. */
  geolocation?: Geolocation;
  viewport?: ViewportSize;
  timezoneId?: string;
  /** Console errors and warnings that the test provokes on purpose. */
  expectedErrors?: RegExp[];
}

let browser: Browser;
const openPreviews: { context: BrowserContext; errors: string[] }[] = [];

// Importing this module registers these hooks in the test file.
beforeAll(async () => {
  browser = await launchChromium();
});

afterEach(async () => {
  const previews = openPreviews.splice(0);
  const errors = previews.flatMap((preview) => preview.errors);
  await Promise.all(previews.map(({ context }) => context.close()));
  if (errors.length > 0) throw new Error(`Unexpected browser errors:\n${errors.join('\n')}`);
});

afterAll(() => browser.close());

/**
 * Opens the preview, with no stored data, in a browser context that closes after the test. The test fails on
 * a page error, a console error or warning, or a request outside localhost.
 */
export async function openPreview({
  scenario = {},
  geolocation,
  viewport = PHONE_VIEWPORT,
  timezoneId = 'Australia/Perth',
  expectedErrors = [],
}: PreviewOptions = {}): Promise<Page> {
  const context = await browser.newContext({
    viewport,
    timezoneId,
    locale: 'en-AU',
    geolocation,
    permissions: geolocation ? ['geolocation'] : [],
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // A development bundle connects to Metro. Unanswered mock sockets keep hot reloads out of a test.
  await context.routeWebSocket(METRO_SOCKET_URL, () => {});
  openPreviews.push({ context, errors: collectBrowserErrors(context, expectedErrors) });

  const page = await context.newPage();
  const query = new URLSearchParams({ frame: 'off', ...scenario });
  await page.goto(new URL(`/?${query}`, process.env.PREVIEW_URL).href);
  return page;
}

/** Changes a scenario parameter with no reload, as the control panel does. Null removes it. */
export async function setScenario(page: Page, name: string, value: string | null): Promise<void> {
  const url = new URL(page.url());
  if (value === null) url.searchParams.delete(name);
  else url.searchParams.set(name, value);
  await page.evaluate((href) => history.replaceState(null, '', href), url.href);
  await page.evaluate((eventType) => dispatchEvent(new Event(eventType)), CHANGE_EVENT_TYPE);
}
