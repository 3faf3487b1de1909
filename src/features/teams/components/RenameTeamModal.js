import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import useAction from '../../../api/useAction';
import { BottomSheet, Button } from '../../../components';
import { useRenameTeamMutation } from '../api';
import TeamNameField from './TeamNameField';

const RenameTeamModal = ({ team, isVisible, onClose }) => {
  const { t } = useTranslation();
  const form = useForm({ values: { name: team.name } });
  const [renameTeam, { isLoading }] = useAction(useRenameTeamMutation, { form });

  const submitName = form.handleSubmit(async (body) => {
    const { error } = await renameTeam({ teamId: team.id, body });
    if (!error) {
      onClose();
    }
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('teams.rename')}
      footer={
        <Button label={t('common.actions.save')} isLoading={isLoading} onPress={submitName} />
      }
    >
      <TeamNameField control={form.control} name="name" autoFocus onSubmitEditing={submitName} />
    </BottomSheet>
  );
};

export default RenameTeamModal;
