import { buildEventBody, createNewValues, createRepeatValues } from './formValues';

const buildValues = (overrides) => ({ ...createNewValues('UTC'), ...overrides });

test.each([
  ['Fights #9', 'Fights #10'],
  ['第3回 将棋大会', '第4回 将棋大会'],
  ['Tekken 8 Night', 'Tekken 8 Night'],
])('a repeat of "%s" is titled "%s"', (title, expectedTitle) => {
  expect(createRepeatValues(buildValues({ title })).title).toBe(expectedTitle);
});

test('a repeat does not start a second series', () => {
  expect(createRepeatValues(buildValues({ recurrence: 'weekly' })).recurrence).toBe('none');
});

test('values of hidden fields are not sent', () => {
  const values = buildValues({
    visibility: 'private',
    password: 'abc',
    hasPublicResults: true,
    venue: 'Pixel Hall',
  });

  expect(buildEventBody(values)).toMatchObject({
    password: '',
    hasPublicResults: false,
    venue: '',
  });
});

test('an address without a scheme becomes https, and any other scheme stays', () => {
  const values = buildValues({ streamUrls: [' example.com/live ', 'http://example.com', ''] });

  expect(buildEventBody(values).streamUrls).toEqual([
    'https://example.com/live',
    'http://example.com',
    '',
  ]);
});
