import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createFieldRules } from '../../../api/formRules';
import { constraints } from '../../../api/generated/constraints';
import useAction from '../../../api/useAction';
import { BottomSheet, Button, FormTextField, SegmentedControl } from '../../../components';
import { useSetEntryTeamMutation } from '../api';
import TeamNameField from './TeamNameField';

const FIELD_NAMES = ['teamName', 'joinCode'];
const JOIN_CODE_RULES = createFieldRules(constraints.TeamMembership.joinCode, { required: true });

/** Lets the owner of `entryId` create a team or join one by its code. */
const TeamChoiceModal = ({ entryId, isVisible, onClose, onDone }) => {
  const { t } = useTranslation();
  const [fieldName, setFieldName] = useState('teamName');
  const form = useForm({ defaultValues: { teamName: '', joinCode: '' } });
  const [setEntryTeam, { isLoading }] = useAction(useSetEntryTeamMutation, { form });

  const submitChoice = form.handleSubmit(async (values) => {
    const { error } = await setEntryTeam({ entryId, body: { [fieldName]: values[fieldName] } });
    if (!error) {
      onClose();
      form.reset();
      onDone?.();
    }
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('teams.choice.title')}
      footer={
        <Button
          label={t(`teams.choice.${fieldName}.action`)}
          isLoading={isLoading}
          onPress={submitChoice}
        />
      }
    >
      <SegmentedControl
        label={t('teams.choice.title')}
        options={FIELD_NAMES.map((value) => ({ value, label: t(`teams.choice.${value}.tab`) }))}
        value={fieldName}
        onChange={setFieldName}
      />
      {fieldName === 'teamName' && (
        <TeamNameField
          control={form.control}
          name="teamName"
          hint={t('teams.choice.teamName.hint')}
          onSubmitEditing={submitChoice}
        />
      )}
      {fieldName === 'joinCode' && (
        <FormTextField
          control={form.control}
          name="joinCode"
          rules={JOIN_CODE_RULES}
          label={t('teams.joinCode')}
          hint={t('teams.choice.joinCode.hint')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          onSubmitEditing={submitChoice}
        />
      )}
    </BottomSheet>
  );
};

export default TeamChoiceModal;
