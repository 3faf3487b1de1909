import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../components';
import { getDisplayName } from '../../../utils/displayName';
import useMutes from '../useMutes';

/** The actions on another member of a thread. The sheet is closed while `user` is null. */
const UserActionsModal = ({ user, event, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { buildMuteAction } = useMutes();
  const name = user && getDisplayName(user, t);

  return (
    <ActionSheet
      isVisible={Boolean(user)}
      onClose={onClose}
      title={name}
      subtitle={event.title}
      actions={[
        {
          label: t('messages.actions.viewProfile'),
          icon: 'account-outline',
          onPress: () => navigation.navigate('UserProfile', { userId: user.id }),
        },
        user && buildMuteAction(user),
        {
          label: t('messages.actions.reportUser', { name }),
          icon: 'flag-outline',
          isDestructive: true,
          onPress: () =>
            navigation.navigate('ReportForm', { eventId: event.id, targetUserId: user.id }),
        },
      ]}
    />
  );
};

export default UserActionsModal;
