import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { renderWithProviders } from '../../../test/support/render';
import { Stepper } from '..';

const RoundStepper = () => {
  const [value, setValue] = useState(2);
  return <Stepper label="Rounds" value={value} min={2} max={20} onChange={setValue} />;
};

const getInput = () => screen.getByLabelText('Rounds');

beforeEach(() => renderWithProviders(<RoundStepper />));

test('increments with the plus button', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Increase Rounds' }));

  expect(getInput()).toHaveDisplayValue('3');
});

test('disables the minus button at min', () => {
  expect(screen.getByRole('button', { name: 'Decrease Rounds' })).toBeDisabled();
});

test.each([
  ['accepts full-width digits', '１２', '12'],
  ['clamps a value above max', '99', '20'],
  ['keeps a first digit below min while typing', '1', '1'],
])('%s', (title, typedText, expectedText) => {
  fireEvent.changeText(getInput(), typedText);

  expect(getInput()).toHaveDisplayValue(expectedText);
});

test('restores min when left empty', () => {
  fireEvent.changeText(getInput(), '');

  fireEvent(getInput(), 'blur');

  expect(getInput()).toHaveDisplayValue('2');
});
