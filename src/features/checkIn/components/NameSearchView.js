import { useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconButton, PagedList, Screen, SearchField } from '../../../components';
import { ENTRY_FILTERS, isEntryOpen, searchEntries } from '../../entries/entryRules';
import useManualCheckIn from '../useManualCheckIn';
import CameraBanner from './CameraBanner';
import CheckInRow from './CheckInRow';

/** `cameraProblem` is null, 'denied', 'unavailable' or 'failed'. */
const NameSearchView = ({ eventId, subtitle, list, cameraProblem, onScan }) => {
  const { t } = useTranslation();
  const { checkInEntry, undoEntryCheckIn } = useManualCheckIn(eventId);
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText).trim();

  // A search also finds unapproved entrants, so that the organizer can tell them their status.
  const getEntries = useCallback(
    () =>
      deferredSearchText
        ? searchEntries(list.items.filter(isEntryOpen), deferredSearchText)
        : list.items.filter(ENTRY_FILTERS.approved),
    [list.items, deferredSearchText],
  );

  const renderRow = useCallback(
    ({ item }) => <CheckInRow entry={item} onCheckIn={checkInEntry} onUndo={undoEntryCheckIn} />,
    [checkInEntry, undoEntryCheckIn],
  );

  return (
    <Screen
      title={t('checkIn.title')}
      subtitle={subtitle}
      actions={
        !cameraProblem && (
          <IconButton icon="qrcode-scan" label={t('checkIn.scanTickets')} onPress={onScan} />
        )
      }
      toolbar={
        <SearchField
          placeholder={t('entries.searchByName')}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      <PagedList
        query={list}
        getItems={getEntries}
        renderItem={renderRow}
        gap="xxs"
        header={
          cameraProblem && !searchText && <CameraBanner problem={cameraProblem} onRetry={onScan} />
        }
        empty={
          <EmptyState
            isCompact
            icon="account-search-outline"
            title={t(searchText ? 'checkIn.noMatchTitle' : 'entries.entrants.emptyTitle')}
            message={t(searchText ? 'checkIn.noMatchMessage' : 'entries.entrants.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};

export default NameSearchView;
