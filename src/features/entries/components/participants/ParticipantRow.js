import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatRelativeTime } from '../../../../utils/dates';
import { isEntryOpen } from '../../entryRules';
import { getEntrantName } from '../../labels';
import DecisionButtons from '../DecisionButtons';
import EntryRow from '../EntryRow';
import EntryStatusBadge from '../EntryStatusBadge';

const ParticipantRow = ({ entry, hasTeams, isEditable, onPress, onChangeStatus }) => {
  const { t } = useTranslation();
  const lacksTeam = hasTeams && !entry.teamId && isEntryOpen(entry);
  const isDecidable = isEditable && entry.status === 'pending' && !lacksTeam;

  return (
    <EntryRow
      entry={entry}
      details={[
        lacksTeam ? t('teams.noTeam') : entry.teamName,
        formatRelativeTime(entry.createdAt),
      ]}
      onPress={onPress}
      trailing={
        isDecidable ? (
          <DecisionButtons
            key={entry.id}
            name={getEntrantName(entry)}
            onDecide={(status) => onChangeStatus(entry, status)}
          />
        ) : (
          <EntryStatusBadge entry={entry} />
        )
      }
    />
  );
};

export default memo(ParticipantRow);
