import path from 'node:path';
import { ROOT_DIRECTORY } from '../../../dev/stack/settings';
import { expect, goOffline, sharedDataTest as test } from '../../e2e/support';
import { listAccessibilityViolations } from './accessibility';
import { createPhone } from './phone';
import { isSelected, selection } from './selection';
import { waitForIdleFrame } from './settling';
import { createTranslator } from './translator';
import { listPageVariants } from './variants';

const resolveValue = (value, data) => (typeof value === 'function' ? value(data) : value);

async function openScenario(phone, variant) {
  const { scenario, state, language, sizes, themes, fontScale, data, factories } = variant;
  const { page, waitUntilSettled } = phone;
  await phone.setSize(sizes[0]);
  await page.emulateMedia({ colorScheme: themes[0] });
  await phone.startApp({
    user: resolveValue(scenario.user, data),
    path: resolveValue(scenario.path, data),
    deviceState: { ...scenario.deviceState, fontScale },
    interceptsSession: scenario.interceptsSession,
    state,
  });
  if (scenario.prepare) {
    await waitUntilSettled();
    const t = createTranslator(language);
    await scenario.prepare({ page, t, data, factories, waitUntilSettled });
  }
  if (state === 'offline') {
    await waitUntilSettled();
    await goOffline(page);
  }
}

/** Writes one picture for each size and theme, and returns axe's violations. */
async function captureImages(phone, { language, sizes, themes }, pathPrefix) {
  const violations = [];
  for (const [sizeIndex, size] of sizes.entries()) {
    await phone.setSize(size);
    await phone.waitUntilSettled();
    // Starting with the current theme saves one render of the whole app.
    const orderedThemes = sizeIndex % 2 === 0 ? themes : themes.toReversed();
    for (const theme of orderedThemes) {
      await phone.page.emulateMedia({ colorScheme: theme });
      await waitForIdleFrame(phone.page);
      await phone.saveScreenshot(`${pathPrefix}.${size}.${theme}.png`);
      // Colors do not depend on the language, so a translation is checked in one theme per size.
      if (language === 'en' || theme === orderedThemes[0]) {
        violations.push(...(await listAccessibilityViolations(phone.page)));
      }
    }
  }
  return violations;
}

/** Returns the problems of one variant. A failed step is one, so that later variants still run. */
async function renderVariant(phone, variant, pathPrefix) {
  try {
    await openScenario(phone, variant);
    const violations = await captureImages(phone, variant, pathPrefix);
    const errors = variant.scenario.allowsErrors ? [] : await phone.listErrors();
    return [...new Set(violations), ...errors];
  } catch (error) {
    await phone.saveScreenshot(`${pathPrefix}.failed.png`);
    return [error.message];
  } finally {
    await phone.stopApp();
  }
}

/**
 * Declares a feature's screenshots. `seed(factories)` fills an empty database once and returns the
 * `data` that the scenarios receive. docs/development.md lists a scenario's properties.
 */
export function defineScenarios(feature, { seed, scenarios }) {
  const variants = scenarios
    .filter(({ name }) => isSelected(feature, name))
    .flatMap((scenario) =>
      listPageVariants(scenario, selection).map((variant) => ({ ...variant, scenario })),
    );

  // One test for the feature, because Playwright restarts the stack after each failed test.
  test(feature, async ({ browser, stack, factories }) => {
    await stack.reset();
    const data = await seed?.(factories);

    for (const language of new Set(variants.map((variant) => variant.language))) {
      const phone = await createPhone({
        browser,
        origin: stack.url,
        language,
        scale: selection.scale,
      });
      for (const variant of variants.filter((candidate) => candidate.language === language)) {
        const title = [variant.scenario.name, variant.state, language].join('.');
        const pathPrefix = path.join(ROOT_DIRECTORY, 'screenshots', feature, title);
        await test.step(title, async () => {
          const problems = await renderVariant(phone, { ...variant, data, factories }, pathPrefix);
          expect.soft(problems, `problems of ${title}`).toEqual([]);
        });
      }
      await phone.close();
    }
  });
}

export { loadDemoData } from '../../../dev/demo';
export * from './steps';
export { loadStressData } from './stressData';
export { ALL_STATES } from './variants';
