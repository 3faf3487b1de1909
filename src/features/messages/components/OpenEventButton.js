import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components';

const OpenEventButton = ({ eventId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon="trophy-outline"
      label={t('messages.actions.openEvent')}
      onPress={() => navigation.navigate('EventDetail', { eventId }, { pop: true })}
    />
  );
};

export default OpenEventButton;
