import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  FloatingButton,
  IconButton,
  Screen,
  SectionLabel,
  SegmentedControl,
} from '../../../components';
import { spacing } from '../../../theme';
import ScoreQueueBanner from '../../scoring/components/ScoreQueueBanner';
import { myEventList } from '../api';
import AcceptInvitationModal from '../components/AcceptInvitationModal';
import EventActionsModal from '../components/EventActionsModal';
import EventCard from '../components/EventCard';
import EventList from '../components/EventList';
import { getEventTitle } from '../labels';
import { groupIntoSections } from '../myEventSections';

const RELATIONS = {
  hosting: { screenName: 'Dashboard', icon: 'bullhorn', getItems: groupIntoSections },
  joined: { screenName: 'EventDetail', icon: 'ticket', getItems: groupIntoSections },
  drafts: { screenName: 'EventEditor', icon: 'pencil' },
};

const getItemType = (item) => (item.name ? 'heading' : 'event');

const MyEventsScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const relation = route.params?.relation in RELATIONS ? route.params.relation : 'hosting';
  const { screenName, icon, getItems } = RELATIONS[relation];
  const events = myEventList.useList({ relation });
  const [selectedEvent, setSelectedEvent] = useState(null);
  const [openModal, setOpenModal] = useState(null);
  const isOrganizing = relation !== 'joined';

  const closeModal = () => setOpenModal(null);
  const openEditor = () => navigation.navigate('EventEditor');
  const openActions = (event) => {
    setSelectedEvent(event);
    setOpenModal('actions');
  };

  const renderItem = ({ item }) =>
    getItemType(item) === 'heading' ? (
      <SectionLabel style={styles.sectionLabel}>
        {t(`events.mine.sections.${item.name}`)}
      </SectionLabel>
    ) : (
      <EventCard
        event={item}
        onPress={() => navigation.navigate(screenName, { eventId: item.id })}
        trailing={
          isOrganizing && (
            <IconButton
              icon="dots-vertical"
              variant="plain"
              label={t('events.actions.openFor', { title: getEventTitle(item) })}
              onPress={() => openActions(item)}
            />
          )
        }
      />
    );

  return (
    <Screen
      isTab
      bannerComponent={ScoreQueueBanner}
      title={t('common.tabs.myEvents')}
      actions={
        <>
          <IconButton
            icon="account-key-outline"
            label={t('events.invitation.title')}
            onPress={() => setOpenModal('invitation')}
          />
          <IconButton
            icon="content-copy"
            label={t('events.templates.title')}
            onPress={() => navigation.navigate('Templates')}
          />
        </>
      }
      toolbar={
        <SegmentedControl
          options={Object.keys(RELATIONS).map((value) => ({
            value,
            label: t(`events.mine.${value}.tab`),
          }))}
          value={relation}
          onChange={(value) => navigation.setParams({ relation: value })}
        />
      }
      floating={
        isOrganizing &&
        events.items.length > 0 && (
          <FloatingButton icon="plus" label={t('events.createEvent')} onPress={openEditor} />
        )
      }
    >
      <EventList
        key={relation}
        query={events}
        getItems={getItems}
        getItemType={getItemType}
        renderItem={renderItem}
        empty={
          <EmptyState
            icon={icon}
            title={t(`events.mine.${relation}.emptyTitle`)}
            message={t(`events.mine.${relation}.emptyMessage`)}
            actionIcon={isOrganizing ? 'plus' : 'magnify'}
            actionLabel={isOrganizing ? t('events.create') : t('events.mine.findEvents')}
            onAction={isOrganizing ? openEditor : () => navigation.navigate('Search')}
          />
        }
      />
      {selectedEvent && (
        <EventActionsModal
          event={selectedEvent}
          isVisible={openModal === 'actions'}
          onPublished={() => navigation.setParams({ relation: 'hosting' })}
          onClose={closeModal}
        />
      )}
      <AcceptInvitationModal isVisible={openModal === 'invitation'} onClose={closeModal} />
    </Screen>
  );
};

const styles = StyleSheet.create({ sectionLabel: { paddingTop: spacing.xs } });

export default MyEventsScreen;
