import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import useAction from '../../../../api/useAction';
import { BottomSheet, Button, DiscardDialog, useToast } from '../../../../components';
import useExitGuard from '../../../../navigation/useExitGuard';
import { isTeamEvent } from '../../../events/eventRules';
import { useAddGuestsMutation } from '../../api';
import { countNames, splitLines } from '../../entryRules';
import GuestNamesField from '../GuestNamesField';

/** The typed names stay when the sheet is closed, until they have been added. */
const AddGuestsModal = ({ event, isVisible, onClose }) => {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const form = useForm({ defaultValues: { displayNames: '' } });
  const [addGuests, { isLoading }] = useAction(useAddGuestsMutation, { form });
  const nameCount = countNames(useWatch({ control: form.control, name: 'displayNames' }));
  const exitGuard = useExitGuard({ hasUnsavedChanges: nameCount > 0 });

  const submitNames = async ({ displayNames }) => {
    const body = { displayNames: splitLines(displayNames) };
    const { data } = await addGuests({ eventId: event.id, body });
    if (data) {
      onClose();
      form.reset();
      showToast(t('entries.guests.added', { count: data.items.length }));
    }
  };

  return (
    <>
      <BottomSheet
        isVisible={isVisible}
        onClose={onClose}
        title={t('entries.guests.title')}
        subtitle={t(isTeamEvent(event) ? 'entries.guests.teamSubtitle' : 'entries.guests.subtitle')}
        footer={
          <Button
            label={
              nameCount ? t('entries.guests.action', { count: nameCount }) : t('common.actions.add')
            }
            disabled={nameCount === 0}
            isLoading={isLoading}
            onPress={form.handleSubmit(submitNames)}
          />
        }
      >
        <GuestNamesField control={form.control} name="displayNames" autoFocus />
      </BottomSheet>
      <DiscardDialog
        isVisible={exitGuard.isAsking}
        onConfirm={exitGuard.confirmExit}
        onClose={exitGuard.cancelExit}
      />
    </>
  );
};

export default AddGuestsModal;
