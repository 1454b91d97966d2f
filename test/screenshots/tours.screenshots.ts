import { openApp } from '../acceptance/support/appPage';
import { TOURS } from '../acceptance/tours';

const OUTPUT_DIRECTORY = 'screenshots';
// Lets transitions finish and images decode.
const SETTLE_DELAY_MS = 500;

const MAP_SETTLE_DELAY_MS = 2000;

const DEVICES = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
};

describe.each(Object.keys(DEVICES))('%s', (device) => {
  test.each(TOURS)('$name', async ({ options, walk }) => {
    const app = await openApp({ ...options, viewport: DEVICES[device] });
    await walk(app, async (stateName) => {
      const hasMap = (await app.page.locator('canvas').filter({ visible: true }).count()) > 0;
      await app.page.waitForTimeout(hasMap ? MAP_SETTLE_DELAY_MS : SETTLE_DELAY_MS);
      await app.page.screenshot({ path: `${OUTPUT_DIRECTORY}/${device}/${stateName}.png` });
    });
  });
});
