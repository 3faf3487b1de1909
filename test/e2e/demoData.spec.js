import { loadDemoData } from '../../dev/demo';
import { expect, test } from './support';

test('the demo data has an event in every active and finished status', async ({ factories }) => {
  const { organizer } = await loadDemoData(factories);

  const { items } = await organizer.api.get('/account/events?relation=hosting');

  expect(new Set(items.map(({ status }) => status))).toEqual(
    new Set(['published', 'ongoing', 'completed']),
  );
});
