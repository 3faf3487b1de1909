import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ActionSheet } from '../../../components';
import useSharing from '../../../services/useSharing';
import { selectCurrentUserId } from '../../../store/sessionSlice';
import { formatDateTime } from '../../../utils/dates';
import { getDisplayName } from '../../../utils/displayName';
import { outgoingMessageRemoved } from '../outboxSlice';

/** The actions on one message. The sheet is closed while `message` is null. */
const MessageActionsModal = ({ message, eventId, buildMuteAction, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { copyText } = useSharing();
  const userId = useSelector(selectCurrentUserId);
  const otherUser = message?.senderId === userId ? null : message?.sender;

  const copyBody = () => copyText(message.body, t('messages.actions.copied'));

  return (
    <ActionSheet
      isVisible={Boolean(message)}
      onClose={onClose}
      title={otherUser ? getDisplayName(otherUser, t) : t('messages.actions.ownTitle')}
      subtitle={message && formatDateTime(message.sentAt)}
      actions={[
        { label: t('messages.actions.copy'), icon: 'content-copy', onPress: copyBody },
        otherUser && buildMuteAction(otherUser),
        otherUser && {
          label: t('messages.actions.reportMessage'),
          icon: 'flag-outline',
          isDestructive: true,
          onPress: () =>
            navigation.navigate('ReportForm', {
              eventId,
              targetUserId: otherUser.id,
              messageId: message.id,
            }),
        },
        message?.status === 'failed' && {
          label: t('common.actions.delete'),
          icon: 'delete-outline',
          isDestructive: true,
          onPress: () => dispatch(outgoingMessageRemoved(message.idempotencyKey)),
        },
      ]}
    />
  );
};

export default MessageActionsModal;
