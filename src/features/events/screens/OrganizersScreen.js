import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import useAction from '../../../api/useAction';
import {
  ConfirmDialog,
  ErrorState,
  IconButton,
  ListGroup,
  QueryState,
  Screen,
  SectionLabel,
  SkeletonList,
  Text,
} from '../../../components';
import useCurrentUser from '../../auth/useCurrentUser';
import { useRemoveOrganizerMutation } from '../api';
import AddOrganizerActions from '../components/AddOrganizerActions';
import OrganizerRow from '../components/OrganizerRow';
import { isEventOrganizer } from '../eventRules';
import useLiveEvent from '../useLiveEvent';

const NOT_AN_ORGANIZER_ERROR = { status: 404, code: 'not_found' };

const OrganizersScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { eventId } = route.params;
  const query = useLiveEvent(eventId);
  const currentUser = useCurrentUser();
  const [selectedUser, setSelectedUser] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const [removeOrganizer, { isLoading }] = useAction(useRemoveOrganizerMutation);

  const describeRemoval = (user) =>
    user?.id === currentUser.id
      ? t('events.organizers.leave')
      : t('events.organizers.remove', { name: user?.displayName });

  const askToRemove = (user) => {
    setSelectedUser(user);
    setIsConfirming(true);
  };

  const confirmRemoval = async () => {
    const { error } = await removeOrganizer({ eventId, userId: selectedUser.id });
    setIsConfirming(false);
    if (!error && selectedUser.id === currentUser.id) {
      navigation.popToTop();
    }
  };

  const renderRemoveButton = (user) => (
    <IconButton
      icon="account-remove-outline"
      label={describeRemoval(user)}
      onPress={() => askToRemove(user)}
    />
  );

  const renderOrganizers = (event) =>
    isEventOrganizer(event) ? (
      <>
        <Text variant="bodySmall" color="textSecondary">
          {t('events.organizers.rights')}
        </Text>
        <ListGroup>
          {event.organizers.map((user) => (
            <OrganizerRow
              key={user.id}
              event={event}
              user={user}
              trailing={user.id !== event.ownerId && renderRemoveButton(user)}
            />
          ))}
        </ListGroup>
        <SectionLabel>{t('events.organizers.add')}</SectionLabel>
        <AddOrganizerActions event={event} />
      </>
    ) : (
      <ErrorState error={NOT_AN_ORGANIZER_ERROR} onRetry={query.refetch} />
    );

  return (
    <Screen
      isScrollable
      title={t('events.actions.organizers')}
      subtitle={query.currentData?.title}
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={<SkeletonList count={3} />}>
        {renderOrganizers}
      </QueryState>
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        icon="account-remove-outline"
        title={describeRemoval(selectedUser)}
        message={t('events.organizers.removeMessage')}
        confirmLabel={t('common.actions.remove')}
        isLoading={isLoading}
        onConfirm={confirmRemoval}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
};

export default OrganizersScreen;
