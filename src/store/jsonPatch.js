import { createNextState } from '@reduxjs/toolkit';

const isObject = (value) => typeof value === 'object' && value !== null;

const haveSameShape = (before, after) =>
  Array.isArray(before) || Array.isArray(after)
    ? Array.isArray(before) && Array.isArray(after) && before.length === after.length
    : isObject(before) && isObject(after);

/**
 * Returns the `{path, value}` replacements that turn the object `before` into `after`. It skips
 * the parts that both share, so an immutable update of one row does not traverse the others.
 */
export const createPatch = (before, after, path = []) => {
  if (!haveSameShape(before, after)) {
    return [{ path, value: after }];
  }
  return [...new Set([...Object.keys(before), ...Object.keys(after)])]
    .filter((key) => before[key] !== after[key])
    .flatMap((key) => createPatch(before[key], after[key], [...path, key]));
};

export const applyPatch = (before, patch) =>
  createNextState(before, (draft) => {
    for (const { path, value } of patch) {
      const parent = path.slice(0, -1).reduce((node, key) => node[key], draft);
      parent[path.at(-1)] = value;
    }
  });
