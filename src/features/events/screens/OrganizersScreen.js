import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import useAction from '../../../api/useAction';
import {
  ConfirmDialog,
  IconButton,
  ListGroup,
  Screen,
  Text,
  useSelection,
} from '../../../components';
import useCurrentUser from '../../auth/useCurrentUser';
import { useRemoveOrganizerMutation } from '../api';
import AddOrganizerActions from '../components/AddOrganizerActions';
import OrganizerOnlyScreen from '../components/OrganizerOnlyScreen';
import OrganizerRow from '../components/OrganizerRow';

const Organizers = ({ event, title }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentUser = useCurrentUser();
  const { item: selectedUser, isOpen: isConfirming, selectItem, closeSelection } = useSelection();
  const [removeOrganizer, { isLoading }] = useAction(useRemoveOrganizerMutation);

  const getRemovalKind = (user) => (user?.id === currentUser.id ? 'leave' : 'remove');
  const removalKind = getRemovalKind(selectedUser);

  const confirmRemoval = async () => {
    const { error } = await removeOrganizer({ eventId: event.id, userId: selectedUser.id });
    closeSelection();
    if (!error && removalKind === 'leave') {
      navigation.popToTop();
    }
  };

  const renderRemoveButton = (user) => (
    <IconButton
      icon="account-remove-outline"
      label={t(`events.organizers.${getRemovalKind(user)}`, { name: user.displayName })}
      onPress={() => selectItem(user)}
    />
  );

  return (
    <Screen isScrollable title={title} subtitle={event.title}>
      <Text variant="bodySmall" color="textSecondary">
        {t('events.organizers.rights')}
      </Text>
      <ListGroup>
        {event.organizers.map((user) => (
          <OrganizerRow
            key={user.id}
            event={event}
            user={user}
            trailing={user.id !== event.owner.id && renderRemoveButton(user)}
          />
        ))}
      </ListGroup>
      <AddOrganizerActions event={event} />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        icon="account-remove-outline"
        title={t(`events.organizers.${removalKind}Title`, { name: selectedUser?.displayName })}
        message={t('events.organizers.removeMessage')}
        confirmLabel={t(
          removalKind === 'leave' ? 'events.organizers.leave' : 'common.actions.remove',
        )}
        isLoading={isLoading}
        onConfirm={confirmRemoval}
        onClose={closeSelection}
      />
    </Screen>
  );
};

const OrganizersScreen = ({ route }) => {
  const { t } = useTranslation();
  const title = t('events.actions.organizers');

  return (
    <OrganizerOnlyScreen eventId={route.params.eventId} title={title}>
      {(event) => <Organizers event={event} title={title} />}
    </OrganizerOnlyScreen>
  );
};

export default OrganizersScreen;
