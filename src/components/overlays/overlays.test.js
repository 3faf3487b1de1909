import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { useState } from 'react';
import { Keyboard, Modal } from 'react-native';

import { renderApp, renderWithProviders } from '../../../test/support/render';
import { ActionSheet, BottomSheet, Button, ConfirmDialog, Text, useToast } from '..';

const listVisibleModals = () =>
  screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible);

// Each failed attempt formats the received value, which takes seconds for a React element.
const waitForAllModalsToClose = () => waitFor(() => expect(listVisibleModals().length).toBe(0));

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

const SheetWithDialog = ({ isNested }) => {
  const [isSheetOpen, setIsSheetOpen] = useState(true);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { showToast } = useToast();
  const dialog = (
    <ConfirmDialog
      isVisible={isDialogOpen}
      title="Dialog title"
      onConfirm={() => setIsSheetOpen(false)}
      onClose={() => setIsDialogOpen(false)}
    />
  );

  return (
    <>
      <BottomSheet
        isVisible={isSheetOpen}
        title="Sheet title"
        onClose={() => setIsSheetOpen(false)}
      >
        <Text>{isSheetOpen ? 'Open content' : 'Cleared content'}</Text>
        <Button label="Open dialog" onPress={() => setIsDialogOpen(true)} />
        <Button label="Show toast" onPress={() => showToast('Toast message')} />
        {isNested && dialog}
      </BottomSheet>
      {!isNested && dialog}
    </>
  );
};

test('a sibling dialog is presented only after the sheet has closed', async () => {
  await renderWithProviders(<SheetWithDialog />);

  await pressButton('Open dialog');

  expect(screen.queryByText('Dialog title')).toBeNull();
  await screen.findByText('Dialog title');
  expect(listVisibleModals()).toHaveLength(1);
});

test('a sheet returns when the sibling dialog that replaced it closes', async () => {
  await renderWithProviders(<SheetWithDialog />);
  await pressButton('Open dialog');

  await pressButton('Cancel');

  expect(await screen.findByText('Sheet title')).toBeOnTheScreen();
});

test('a nested dialog is presented over its sheet', async () => {
  await renderWithProviders(<SheetWithDialog isNested />);

  await pressButton('Open dialog');

  expect(listVisibleModals()).toHaveLength(2);
});

test('closing a sheet also closes its nested dialog', async () => {
  await renderWithProviders(<SheetWithDialog isNested />);
  await pressButton('Open dialog');

  await pressButton('Confirm');

  await waitForAllModalsToClose();
});

test("Android's back button closes a sheet", async () => {
  await renderWithProviders(<SheetWithDialog />);

  fireEvent(listVisibleModals()[0], 'requestClose');

  await waitForAllModalsToClose();
});

test('a closing sheet keeps its last content', async () => {
  await renderWithProviders(<SheetWithDialog />);

  await pressButton('Close');

  expect(screen.getByText('Open content')).toBeOnTheScreen();
});

test('a toast is rendered once, inside the open sheet', async () => {
  await renderWithProviders(<SheetWithDialog />);

  await pressButton('Show toast');

  expect(screen.getAllByText('Toast message')).toHaveLength(1);
  expect(within(listVisibleModals()[0]).getByText('Toast message')).toBeOnTheScreen();
});

test('an action sheet runs the chosen action after it has closed', async () => {
  const handleShare = jest.fn();
  const Menu = () => {
    const [isOpen, setIsOpen] = useState(true);
    const actions = [{ label: 'Share', onPress: handleShare }];
    return (
      <ActionSheet
        isVisible={isOpen}
        title="Menu"
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    );
  };
  await renderWithProviders(<Menu />);

  await pressButton('Share');

  expect(handleShare).not.toHaveBeenCalled();
  await waitFor(() => expect(handleShare).toHaveBeenCalledTimes(1));
});

test('a sheet closes the keyboard of the screen below it', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await renderWithProviders(<SheetWithDialog />);

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('a sheet does not cover the screen that a link opens', async () => {
  const { controls } = await renderApp({ path: '/search' });
  await pressButton('Filters');

  await act(async () => controls.links.receiveUrl('roundcall://unsent-scores'));

  await waitForAllModalsToClose();
});
