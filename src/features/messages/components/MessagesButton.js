import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components';
import useUnreadMessageCount from '../useUnreadMessageCount';

const MessagesButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadMessageCount();

  return (
    <IconButton
      icon="message-outline"
      label={count > 0 ? t('messages.threads.openUnread', { count }) : t('messages.threads.title')}
      badgeCount={count}
      onPress={() => navigation.navigate('Threads')}
    />
  );
};

export default MessagesButton;
