/**
 * Steps for a scenario's `prepare`. A step is a function of the context that `prepare`
 * receives, so it can be `prepare` itself or be awaited inside it: `await step(context)`.
 *
 * A `name` is a translation key, `[key, parameters]`, literal text or a RegExp.
 */

function translateName(t, name) {
  if (name instanceof RegExp) {
    return name;
  }
  const [key, parameters] = [name].flat();
  return t(key, { defaultValue: key, nsSeparator: false, ...parameters });
}

/**
 * Presses the control with the accessible `name`, or else one whose name contains it. An open
 * modal is searched instead of the screen. Of several controls, the first is pressed.
 */
export const pressControl =
  (role, name) =>
  async ({ page, t, waitUntilSettled }) => {
    await waitUntilSettled();
    const dialogs = page.getByRole('dialog');
    const scope = (await dialogs.count()) > 0 ? dialogs.last() : page;
    const text = translateName(t, name);
    const partialMatches = scope.getByRole(role, { name: text });
    const exactMatches = scope.getByRole(role, { name: text, exact: true });
    await ((await exactMatches.count()) > 0 ? exactMatches : partialMatches).first().click();
  };

export const runSteps =
  (...steps) =>
  async (context) => {
    for (const step of steps) {
      await step(context);
    }
  };

export const pressButtons = (...names) =>
  runSteps(...names.map((name) => pressControl('button', name)));

export const selectTab = (name) => pressControl('tab', name);

export const selectRadio = (name) => pressControl('radio', name);

export const fillField =
  (label, text) =>
  ({ page, t }) =>
    page.getByLabel(translateName(t, label), { exact: true }).last().fill(text);

/** Centers the text in its scroll view, and again whenever the phone's size changes. */
export const scrollToText =
  (name) =>
  async ({ page, t, waitUntilSettled }) => {
    await waitUntilSettled();
    await page
      .getByText(translateName(t, name), { exact: true })
      .last()
      .evaluate((element) => {
        const centerElement = () => element.scrollIntoView({ block: 'center' });
        centerElement();
        window.addEventListener('resize', () => requestIdleCallback(centerElement));
      });
  };
