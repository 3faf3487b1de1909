/* eslint-env browser */

/** Scrolls #brackets one page at a time while nobody uses the page, as on a venue's TV. */

const PAGE_DURATION_MS = 12000;
const IDLE_TIMEOUT_MS = 120000;
const INPUT_EVENTS = ['keydown', 'pointerdown', 'pointermove', 'wheel'];
const PAGE_BREAK_CANDIDATES = '.grid, .league, .tree, .match, tr';
// Leaves room for a round's sticky heading.
const PAGE_TOP_MARGIN_RATIO = 0.06;

let lastInputTime = -Infinity;

/** Returns the scrollTop that starts at the first block cut off in the lower half, or else 0. */
const getNextPageOffset = (container) => {
  const viewport = container.getBoundingClientRect();
  const clippedTops = [...container.querySelectorAll(PAGE_BREAK_CANDIDATES)]
    .map((block) => block.getBoundingClientRect())
    .filter(
      ({ top, bottom }) => bottom > viewport.bottom + 1 && top > viewport.top + viewport.height / 2,
    )
    .map(({ top }) => top - viewport.top);
  if (clippedTops.length === 0) {
    return 0;
  }
  return container.scrollTop + Math.min(...clippedTops) - viewport.height * PAGE_TOP_MARGIN_RATIO;
};

const showNextPage = () => {
  if (Date.now() - lastInputTime > IDLE_TIMEOUT_MS) {
    const container = document.getElementById('brackets');
    container.scrollTo({ top: getNextPageOffset(container) });
  }
};

const recordInput = () => {
  lastInputTime = Date.now();
};

INPUT_EVENTS.forEach((type) => addEventListener(type, recordInput, { passive: true }));
setInterval(showNextPage, PAGE_DURATION_MS);
