import { findAccessibilityProblems } from '../acceptance/support/accessibility';
import { openApp } from '../acceptance/support/appPage';
import { TOURS } from '../acceptance/tours';

const OUTPUT_DIRECTORY = 'screenshots';
// Lets transitions finish, images decode and the map draw.
const SETTLE_DELAY_MS = 400;
const MAP_SETTLE_DELAY_MS = 1500;

/** Runs in the page. Stands in for the system's text size, which a browser lacks; icons and map labels do not scale. */
function scaleText(textScale) {
  document.querySelectorAll('[dir=auto], input, textarea').forEach((element) => {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    const isFixed =
      fontFamily.includes('material') || element.closest('.maplibregl-marker, [data-testid=map-scale]');
    if (isFixed || element.dataset.isScaled) return;
    element.dataset.isScaled = 'true';
    element.style.fontSize = `${parseFloat(fontSize) * textScale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * textScale}px`;
  });
}

/** Defines a test for each tour, which saves a picture of every state and audits its accessibility. */
export function captureTours(displayName, viewport, { textScale = 1, isMainOnly = false } = {}) {
  test.each(TOURS.filter((tour) => tour.isMain || !isMainOnly))(
    `${displayName} $name`,
    async ({ options, walk }) => {
      const app = await openApp({ ...options, viewport });
      const problems = [];
      await walk(app, async (stateName) => {
        const hasMap = (await app.page.locator('canvas').filter({ visible: true }).count()) > 0;
        await app.page.waitForTimeout(hasMap ? MAP_SETTLE_DELAY_MS : SETTLE_DELAY_MS);
        if (textScale !== 1) {
          await app.page.evaluate(scaleText, textScale);
          await app.page.waitForTimeout(SETTLE_DELAY_MS);
        }
        await app.page.screenshot({ path: `${OUTPUT_DIRECTORY}/${displayName}/${stateName}.png` });
        problems.push(
          ...(await findAccessibilityProblems(app.page)).map((problem) => `${stateName}: ${problem}`),
        );
      });
      expect(problems).toEqual([]);
    },
  );
}
