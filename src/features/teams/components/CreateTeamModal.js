import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createFieldRules } from '../../../api/formRules';
import useAction from '../../../api/useAction';
import { BottomSheet, Button, FormChoice } from '../../../components';
import GuestNamesField from '../../entries/components/GuestNamesField';
import { splitLines } from '../../entries/entryRules';
import { getEntrantName } from '../../entries/labels';
import { useCreateTeamMutation } from '../api';
import TeamNameField from './TeamNameField';

/** Lets an organizer form a team of `unassignedEntries` and new guests. */
const CreateTeamModal = ({ event, unassignedEntries, isVisible, onClose }) => {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { name: '', entryIds: [], guestNames: '' } });
  const [createTeam, { isLoading }] = useAction(useCreateTeamMutation, {
    form,
    successMessage: t('teams.create.done'),
  });
  const options = unassignedEntries.map((entry) => ({
    value: entry.id,
    label: getEntrantName(entry),
  }));

  const submitTeam = async ({ name, entryIds, guestNames }) => {
    const body = {
      name,
      // A selected entry may have joined another team since.
      entryIds: entryIds.filter((id) => unassignedEntries.some((entry) => entry.id === id)),
      guestNames: splitLines(guestNames),
    };
    const { error } = await createTeam({ eventId: event.id, body });
    if (!error) {
      onClose();
      form.reset();
    }
  };

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('teams.create.title')}
      subtitle={t('teams.create.subtitle', { teamSize: event.teamSize })}
      footer={
        <Button
          label={t('teams.choice.teamName.action')}
          isLoading={isLoading}
          onPress={form.handleSubmit(submitTeam)}
        />
      }
    >
      <TeamNameField control={form.control} name="name" />
      {options.length > 0 && (
        <FormChoice
          control={form.control}
          name="entryIds"
          rules={createFieldRules({ maxItems: event.teamSize })}
          label={t('teams.unassigned')}
          options={options}
          isMultiple
        />
      )}
      <GuestNamesField control={form.control} name="guestNames" />
    </BottomSheet>
  );
};

export default CreateTeamModal;
