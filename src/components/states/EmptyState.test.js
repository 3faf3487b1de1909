import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { renderWithProviders } from '../../../test/support/render';
import { EmptyState, ScrollBody } from '..';

const emptyState = <EmptyState icon="trophy" title="No events" />;

const countScrollViews = () => screen.UNSAFE_queryAllByType(ScrollView).length;

test('scrolls by itself in a fixed body', async () => {
  await renderWithProviders(emptyState);

  expect(countScrollViews()).toBe(1);
});

test('adds no scroll view inside a scrolling body', async () => {
  await renderWithProviders(<ScrollBody>{emptyState}</ScrollBody>);

  expect(countScrollViews()).toBe(1);
});
