export const AXE_PATH = require.resolve('axe-core/axe.min.js');

// The rules that carry over to a phone: names and contrast. The rest concern web documents.
const RULES = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'link-name',
  'role-img-alt',
  'svg-img-alt',
];

/** Returns one line for each element that lacks a label or has too little contrast. */
export async function listAccessibilityViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.addScriptTag({ path: AXE_PATH });
  }
  const violations = await page.evaluate(
    async (options) => (await window.axe.run(options)).violations,
    {
      runOnly: RULES,
      resultTypes: ['violations'],
      selectors: false,
      preload: false,
      iframes: false,
    },
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ any, html }) => {
      const element = html.replace(/ (class|style|dir)="[^"]*"/g, '');
      return `${id}: ${element} ${any[0]?.message ?? ''}`;
    }),
  );
}
