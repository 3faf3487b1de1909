import path from 'node:path';
import { ROOT_DIRECTORY } from '../../../dev/stack/settings';
import { expect, goOffline, sharedDataTest as test } from '../../e2e/support';
import { listAccessibilityViolations } from './accessibility';
import { interceptApi } from './interception';
import { watchActivity } from './settling';
import { createTranslator } from './translator';
import { DIMENSIONS, PHONES, listPageVariants } from './variants';

const SEED_TIMEOUT_MS = 300_000;
const LOCALES = { en: 'en-GB', ja: 'ja-JP', es: 'es-ES' };

const selection = JSON.parse(process.env.SCREENSHOT_SELECTION);
const themes = selection.theme ?? DIMENSIONS.theme;
const sizes = selection.size ?? DIMENSIONS.size;

const isSelected = (feature, name) =>
  selection.filters.length === 0 ||
  selection.filters.some(
    (filter) => filter.feature === feature && name.startsWith(filter.namePrefix),
  );

const resolveValue = (value, data) => (typeof value === 'function' ? value(data) : value);

async function emulateSafeArea(page, insets) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Opens a scenario in one state, language and size. */
async function openScenario({ scenario, variant, data, openApp, factories }) {
  const { viewport, insets } = PHONES[variant.size];
  let waitUntilSettled;
  const page = await openApp(resolveValue(scenario.user, data), resolveValue(scenario.path, data), {
    colorScheme: themes[0],
    deviceScaleFactor: selection.scale,
    deviceState: scenario.deviceState,
    locale: LOCALES[variant.language],
    reducedMotion: 'reduce',
    viewport,
    beforeLoad: async (blankPage) => {
      waitUntilSettled = watchActivity(blankPage, {
        allowsPendingRequests: variant.state === 'loading',
      });
      await emulateSafeArea(blankPage, insets);
      await interceptApi(blankPage, variant);
    },
  });
  await waitUntilSettled();
  if (scenario.prepare) {
    await scenario.prepare({ page, t: createTranslator(variant.language), data, factories });
    await waitUntilSettled();
  }
  if (variant.state === 'offline') {
    await goOffline(page);
  }
  return { page, waitUntilSettled };
}

async function captureThemes({ page, waitUntilSettled }, getImagePath) {
  for (const theme of themes) {
    await page.emulateMedia({ colorScheme: theme });
    await waitUntilSettled();
    await page.screenshot({ path: getImagePath(theme) });
    expect.soft(await listAccessibilityViolations(page), `accessibility, ${theme}`).toEqual([]);
  }
}

/**
 * Declares a feature's screenshots. `seed(factories)` fills an empty database once and returns the
 * `data` that the scenarios receive. docs/development.md lists a scenario's properties.
 */
export function defineScenarios(feature, { seed, scenarios }) {
  let data;

  test.beforeAll(async ({ stack, factories }) => {
    test.setTimeout(SEED_TIMEOUT_MS);
    await stack.reset();
    data = await seed?.(factories);
  });

  for (const scenario of scenarios.filter(({ name }) => isSelected(feature, name))) {
    for (const { state, language } of listPageVariants(scenario, selection)) {
      for (const size of sizes) {
        const title = [scenario.name, state, language, size].join('.');
        test(title, async ({ openApp, factories }) => {
          const variant = { state, language, size };
          const screen = await openScenario({ scenario, variant, data, openApp, factories });
          await captureThemes(screen, (theme) =>
            path.join(ROOT_DIRECTORY, 'screenshots', feature, `${title}.${theme}.png`),
          );
        });
      }
    }
  }
}

export { loadDemoData } from '../../../dev/demo';
export { loadStressData } from './stressData';
