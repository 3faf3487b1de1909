import { DIMENSIONS } from './variants';

/** The command's arguments, as run.js passes them to Playwright's workers. */
export const selection = JSON.parse(process.env.SCREENSHOT_SELECTION);
export const themes = selection.theme ?? DIMENSIONS.theme;
export const sizes = selection.size ?? DIMENSIONS.size;

export const isSelected = (feature, name) =>
  selection.filters.length === 0 ||
  selection.filters.some(
    (filter) => filter.feature === feature && name.startsWith(filter.namePrefix),
  );
