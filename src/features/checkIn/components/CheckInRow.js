import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '../../../components';
import EntryRow from '../../entries/components/EntryRow';
import EntryStatusBadge from '../../entries/components/EntryStatusBadge';
import { getEntrantName } from '../../entries/labels';

const CheckInControl = ({ entry, onCheckIn, onUndo }) => {
  const { t } = useTranslation();
  const [isSending, setIsSending] = useState(false);
  const name = getEntrantName(entry);

  const sendChange = async (changeEntry) => {
    setIsSending(true);
    await changeEntry(entry);
    setIsSending(false);
  };

  if (entry.status === 'approved' && !entry.checkedIn) {
    return (
      <Button
        size="small"
        label={t('entries.actions.checkIn')}
        accessibilityLabel={t('checkIn.checkInName', { name })}
        disabled={isSending}
        onPress={() => sendChange(onCheckIn)}
      />
    );
  }
  return (
    <>
      <EntryStatusBadge entry={entry} />
      {entry.checkedIn && (
        <IconButton
          icon="undo"
          label={t('checkIn.undoName', { name })}
          disabled={isSending}
          onPress={() => sendChange(onUndo)}
        />
      )}
    </>
  );
};

const CheckInRow = ({ entry, ...handlers }) => (
  <EntryRow
    entry={entry}
    details={[entry.teamName]}
    trailing={<CheckInControl key={entry.id} entry={entry} {...handlers} />}
  />
);

export default memo(CheckInRow);
