import { setScenario } from '../support/openPreview';
import { importPlan } from '../support/planSteps';

const PLAN_ROWS = Array.from({ length: 12 }, (_, index) => {
  const [lat, lon] = [-30.7496 - 0.00045 * Math.floor(index / 4), 121.4646 + 0.00052 * (index % 4)];
  return `SS-0${25 + index},${lat.toFixed(6)},${lon.toFixed(6)}`;
});

export const PLAN_TOURS = [
  {
    name: 'plan and guidance',
    isMain: true,
    options: { scenario: { seed: 'demo' } },
    async walk(app, visit) {
      await app.openItem('North Ridge soil grid');
      await importPlan(app, PLAN_ROWS);
      await app.expectText(/ away · /);
      await visit('plan');
      await app.openItem('SS-027');
      await app.tap('Skip');
      await app.choose('No access');
      await visit('plan-skip');
      await app.tap('Skip');
      await app.openItem('SS-026');
      await app.tap('Go to');
      await app.expectText(/° true$/);
      await visit('guidance');
      await setScenario(app.page, 'lat', '-30.74961');
      await setScenario(app.page, 'lon', '121.46512');
      await app.expectText('You are at SS-026');
      await visit('guidance-arrived');
      await app.tap('Sample here');
      await app.tap('Save');
      await app.expectText('SS-026 saved');
      await visit('guidance-next');
      await app.tap('Not now');
      await app.getText('SS-030').click();
      await app.expectText('Planned');
      await visit('map-planned');
      await app.tap('Back');
      await app.tap('Back');
      await visit('log-plan');
    },
  },
];
