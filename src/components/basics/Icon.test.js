import fs from 'node:fs';
import path from 'node:path';
import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../..');

/** Each pattern matches source text whose string literals are icon names. */
const ICON_SOURCE_PATTERNS = [
  /\b(icon|iconName|actionIcon)(=|: | = )["'][^"']+["']/g,
  /<Icon\s+name="[^"]+"/g,
  /(?<=(\bicon=|actionIcon=|<Icon\s+name=)\{[^}?]+)\? [^}]+/g,
  /_ICONS\w* = \{[^;]+;/g,
];

const listIconNames = (fileName) => {
  const source = fs.readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8');
  return ICON_SOURCE_PATTERNS.flatMap((pattern) => source.match(pattern) ?? []).flatMap((text) =>
    Array.from(text.matchAll(/["']([^"']+)["']/g), ([, iconName]) => iconName),
  );
};

// The font draws a question mark for an unknown name, without an error.
test('every icon name in the source is in the icon font', () => {
  const iconNames = fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js') && !fileName.endsWith('.test.js'))
    .flatMap(listIconNames);

  expect(iconNames).toContain('trophy');
  expect(iconNames.filter((iconName) => !(iconName in glyphMap))).toEqual([]);
});
