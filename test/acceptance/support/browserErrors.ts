import type { BrowserContext } from 'playwright-core';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

// Headless Chromium's software compositor reports these about itself, for any WebGL canvas.
const HEADLESS_WEBGL_NOTICE = /GL Driver Message.*GPU stall due to ReadPixels/;

function isExternalUrl(url: string): boolean {
  // blob: and data: URLs have no hostname.
  const { hostname } = new URL(url);
  return hostname !== '' && !LOOPBACK_HOSTNAMES.includes(hostname);
}

/** Returns an array that receives every page error, console error or warning, and external request. */
export function collectBrowserErrors(context: BrowserContext, expectedErrors: RegExp[]): string[] {
  const errors: string[] = [];
  context.on('weberror', (webError) => errors.push(`Page error: ${webError.error().stack}`));
  context.on('console', (message) => {
    const isErrorOrWarning = message.type() === 'error' || message.type() === 'warning';
    if (
      isErrorOrWarning &&
      ![HEADLESS_WEBGL_NOTICE, ...expectedErrors].some((pattern) => pattern.test(message.text()))
    ) {
      errors.push(`Console ${message.type()}: ${message.text()}`);
    }
  });
  context.on('request', (request) => {
    if (isExternalUrl(request.url())) errors.push(`External request: ${request.url()}`);
  });
  return errors;
}
