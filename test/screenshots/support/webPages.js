import path from 'node:path';
import { ROOT_DIRECTORY } from '../../../dev/stack/settings';
import { expect, sharedDataTest as test } from '../../e2e/support';
import { AXE_PATH, listAccessibilityViolations } from './accessibility';
import { isSelected, selection, sizes, themes } from './selection';
import { waitForIdleFrame } from './settling';
import { DIMENSIONS } from './variants';

const TV_SIZE = '1920x1080';

async function captureImages(page, pathPrefix, pageSizes) {
  for (const size of pageSizes) {
    const [width, height] = size.split('x').map(Number);
    await page.setViewportSize({ width, height });
    for (const colorScheme of themes) {
      await page.emulateMedia({ colorScheme });
      await waitForIdleFrame(page);
      await page.screenshot({ path: `${pathPrefix}.${size}.${colorScheme}.png` });
      expect.soft(await listAccessibilityViolations(page), pathPrefix).toEqual([]);
    }
  }
}

/**
 * Declares screenshots of the pages that the server renders. A scenario is
 * `{ name, path(data), isShownOnTv }`.
 */
export function defineWebPageScenarios(feature, { seed, scenarios }) {
  test(feature, async ({ browser, stack, factories }) => {
    await stack.reset();
    const data = await seed(factories);

    for (const language of selection.language ?? DIMENSIONS.language) {
      const page = await browser.newPage({ locale: language, deviceScaleFactor: selection.scale });
      // The pages' Content-Security-Policy refuses a script tag.
      await page.addInitScript({ path: AXE_PATH });
      // Keeps the results page on its first page.
      await page.route('**/auto_paging.js', (route) => route.abort());
      for (const scenario of scenarios.filter(({ name }) => isSelected(feature, name))) {
        const title = `${scenario.name}.content.${language}`;
        await page.goto(stack.apiUrl + scenario.path(data));
        await captureImages(
          page,
          path.join(ROOT_DIRECTORY, 'screenshots', feature, title),
          scenario.isShownOnTv ? [...sizes, TV_SIZE] : sizes,
        );
      }
      await page.close();
    }
  });
}
