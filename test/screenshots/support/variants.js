const PHONES = {
  '390x844': { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  '320x568': { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};

const DIMENSIONS = {
  state: ['content', 'loading', 'empty', 'error', 'offline'],
  language: ['en', 'ja', 'es'],
  theme: ['dark', 'light'],
  size: Object.keys(PHONES),
};

/** Lists the `{ state, language }` pairs of a scenario. Each needs a page load of its own. */
function listPageVariants(scenario, selection) {
  const defaultStates = scenario.prepare ? ['content'] : ['content', 'loading', 'error', 'offline'];
  return (scenario.states ?? defaultStates)
    .filter((state) => selection.state?.includes(state) ?? true)
    .flatMap((state) => {
      const languages = selection.language ?? (state === 'content' ? DIMENSIONS.language : ['en']);
      return languages.map((language) => ({ state, language }));
    });
}

module.exports = { DIMENSIONS, PHONES, listPageVariants };
