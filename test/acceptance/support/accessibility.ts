import { readFileSync } from 'node:fs';

const AXE_SOURCE = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');

const AXE_RULES = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'role-img-alt',
];

// A string, because Babel rewrites the functions of this file with helpers that the page does not have.
const AUDIT_SCRIPT = `(async () => {
  const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const { violations } = await axe.run(root, { runOnly: ${JSON.stringify(AXE_RULES)}, resultTypes: ['violations'] });
  const controls = root.querySelectorAll('button, input, textarea, [role=radio], [role=switch], [role=tab]');
  const smallControls = [...controls].filter(
    (control) => control.checkVisibility() && Math.min(control.offsetWidth, control.offsetHeight) < 48,
  );
  return [
    ...violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => id + ': ' + html.replace(/class="[^"]*"/g, ''))),
    ...smallControls.map((control) => 'under 48 pt: ' + (control.ariaLabel ?? control.textContent)),
  ];
})()`;

/** Missing labels, contrast under 4.5:1 and touch targets under 48 pt, in the top dialog or else the whole screen. */
export async function findAccessibilityProblems(page): Promise<string[]> {
  if (await page.evaluate('typeof axe === "undefined"')) await page.evaluate(AXE_SOURCE);
  return page.evaluate(AUDIT_SCRIPT);
}
