import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createFieldRules } from '../../../api/formRules';
import { constraints } from '../../../api/generated/constraints';
import useAction from '../../../api/useAction';
import { BottomSheet, Button, FormTextField } from '../../../components';
import { useAcceptOrganizerInvitationMutation } from '../api';

const CODE_RULES = createFieldRules(constraints.InvitationCode.code, { required: true });

const AcceptInvitationModal = ({ isVisible, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({ defaultValues: { code: '' } });
  const [acceptInvitation, { isLoading }] = useAction(useAcceptOrganizerInvitationMutation, {
    form,
    successMessage: t('events.invitation.accepted'),
  });

  const submitCode = form.handleSubmit(async (body) => {
    const { data: event } = await acceptInvitation({ body });
    if (event) {
      form.reset();
      onClose();
      navigation.navigate('EventDetail', { eventId: event.id });
    }
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('events.invitation.title')}
      subtitle={t('events.invitation.subtitle')}
      footer={
        <Button label={t('events.invitation.accept')} isLoading={isLoading} onPress={submitCode} />
      }
    >
      <FormTextField
        control={form.control}
        name="code"
        rules={CODE_RULES}
        label={t('events.invitation.code')}
        icon="key-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={submitCode}
      />
    </BottomSheet>
  );
};

export default AcceptInvitationModal;
