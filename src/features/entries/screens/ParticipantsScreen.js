import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  IconButton,
  PagedList,
  Screen,
  useSelection,
} from '../../../components';
import OrganizerOnlyScreen from '../../events/components/OrganizerOnlyScreen';
import { acceptsApplications, isEventActive, isTeamEvent } from '../../events/eventRules';
import { useAllEntries } from '../api';
import AddGuestsModal from '../components/participants/AddGuestsModal';
import ParticipantActionsModal from '../components/participants/ParticipantActionsModal';
import ParticipantFilters from '../components/participants/ParticipantFilters';
import ParticipantRow from '../components/participants/ParticipantRow';
import ParticipantsMenu from '../components/participants/ParticipantsMenu';
import { ENTRY_FILTERS, searchEntries } from '../entryRules';
import useEntryDecisions from '../useEntryDecisions';

const Participants = ({ event, initialFilter }) => {
  const { t } = useTranslation();
  const list = useAllEntries(event.id);
  const selection = useSelection();
  const { changeStatus, approveAll, isDeciding } = useEntryDecisions(event.id);
  const [filter, setFilter] = useState(initialFilter in ENTRY_FILTERS ? initialFilter : 'all');
  const [searchText, setSearchText] = useState('');
  const [isAddingGuests, setIsAddingGuests] = useState(false);
  const deferredSearchText = useDeferredValue(searchText);
  const entries = useMemo(
    () => searchEntries(list.items.filter(ENTRY_FILTERS[filter]), deferredSearchText),
    [list.items, filter, deferredSearchText],
  );
  const pendingIds = entries.filter(ENTRY_FILTERS.pending).map((entry) => entry.id);
  const isEditable = isEventActive(event);
  const hasTeams = isTeamEvent(event);
  const { selectItem } = selection;

  const getEntries = useCallback(() => entries, [entries]);
  const renderRow = useCallback(
    ({ item }) => (
      <ParticipantRow
        entry={item}
        hasTeams={hasTeams}
        isEditable={isEditable}
        onPress={selectItem}
        onChangeStatus={changeStatus}
      />
    ),
    [hasTeams, isEditable, selectItem, changeStatus],
  );

  const addGuests = () => setIsAddingGuests(true);

  const emptyReason = filter === 'pending' && !searchText ? 'noPending' : 'noMatch';
  const empty = list.items.length ? (
    <EmptyState
      isCompact
      icon="account-search-outline"
      title={t(`entries.participants.${emptyReason}Title`)}
      message={t(`entries.participants.${emptyReason}Message`)}
    />
  ) : (
    <EmptyState
      icon="account-group"
      title={t('entries.participants.emptyTitle')}
      message={t('entries.participants.emptyMessage')}
      actionLabel={acceptsApplications(event) ? t('entries.guests.title') : undefined}
      actionIcon="account-plus-outline"
      onAction={addGuests}
    />
  );

  return (
    <Screen
      title={t('entries.participants.title')}
      subtitle={event.title}
      actions={
        <>
          {acceptsApplications(event) && list.items.length > 0 && (
            <IconButton
              icon="account-plus-outline"
              label={t('entries.guests.title')}
              onPress={addGuests}
            />
          )}
          <ParticipantsMenu event={event} />
        </>
      }
      toolbar={
        list.items.length > 0 && (
          <ParticipantFilters
            entries={list.items}
            filter={filter}
            searchText={searchText}
            onChangeFilter={setFilter}
            onChangeSearchText={setSearchText}
          />
        )
      }
      footer={
        isEditable &&
        pendingIds.length > 1 && (
          <Button
            icon="check-all"
            label={t('entries.participants.approveAll', { total: pendingIds.length })}
            isLoading={isDeciding}
            onPress={() => approveAll(pendingIds)}
          />
        )
      }
    >
      <PagedList
        key={filter}
        query={list}
        getItems={getEntries}
        renderItem={renderRow}
        gap="xxs"
        empty={empty}
      />
      {selection.item && (
        <ParticipantActionsModal
          event={event}
          entry={selection.item}
          isVisible={selection.isOpen}
          onClose={selection.closeSelection}
        />
      )}
      <AddGuestsModal
        event={event}
        isVisible={isAddingGuests}
        onClose={() => setIsAddingGuests(false)}
      />
    </Screen>
  );
};

const ParticipantsScreen = ({ route: { params } }) => {
  const { t } = useTranslation();

  return (
    <OrganizerOnlyScreen eventId={params.eventId} title={t('entries.participants.title')}>
      {(event) => <Participants event={event} initialFilter={params.filter} />}
    </OrganizerOnlyScreen>
  );
};

export default ParticipantsScreen;
