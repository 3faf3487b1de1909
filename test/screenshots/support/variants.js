const PHONES = {
  '390x844': { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  '320x568': { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};

const ALL_STATES = ['content', 'loading', 'empty', 'error', 'offline'];

// The state `largeText` is `content` with the system's font size doubled.
const DIMENSIONS = {
  state: [...ALL_STATES, 'largeText'],
  language: ['en', 'ja', 'es'],
  theme: ['dark', 'light'],
  size: Object.keys(PHONES),
};

const LARGE_TEXT_DEFAULTS = { language: ['en'], theme: ['light'], size: ['390x844'], fontScale: 2 };

function listStates(scenario) {
  const defaultStates = scenario.prepare ? ['content'] : ['content', 'loading', 'error', 'offline'];
  const states = scenario.states ?? defaultStates;
  return states.includes('content') ? [...states, 'largeText'] : states;
}

/** Lists a scenario's variants. Each is one page load, captured in its `sizes` and `themes`. */
function listPageVariants(scenario, selection) {
  return listStates(scenario)
    .filter((state) => selection.state?.includes(state) ?? true)
    .flatMap((state) => {
      const defaults = state === 'largeText' ? LARGE_TEXT_DEFAULTS : DIMENSIONS;
      return (selection.language ?? defaults.language).map((language) => ({
        state,
        language,
        sizes: selection.size ?? defaults.size,
        themes: selection.theme ?? defaults.theme,
        fontScale: defaults.fontScale ?? 1,
      }));
    });
}

module.exports = { ALL_STATES, DIMENSIONS, PHONES, listPageVariants };
