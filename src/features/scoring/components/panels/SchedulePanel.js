import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import useAction from '../../../../api/useAction';
import { Button, DateTimeField, SwitchRow } from '../../../../components';
import { useScheduleMatchMutation, useScheduleRoundMutation } from '../../api';

const SchedulePanel = ({ match, onClose }) => {
  const { t } = useTranslation();
  const [scheduledAt, setScheduledAt] = useState(match.scheduledAt);
  const [isWholeRound, setIsWholeRound] = useState(false);
  const actionOptions = { successMessage: t('scoring.schedule.success') };
  const [scheduleMatch, matchState] = useAction(useScheduleMatchMutation, actionOptions);
  const [scheduleRound, roundState] = useAction(useScheduleRoundMutation, actionOptions);

  const handleSubmit = async () => {
    const { eventId, groupId, section, round } = match;
    const { error } = await (isWholeRound
      ? scheduleRound({ eventId, body: { groupId, section, round, scheduledAt } })
      : scheduleMatch({ matchId: match.id, body: { scheduledAt } }));
    if (!error) {
      onClose();
    }
  };

  return (
    <>
      <DateTimeField
        label={t('scoring.schedule.time')}
        placeholder={t('scoring.schedule.noTime')}
        value={scheduledAt}
        isClearable
        onChange={setScheduledAt}
      />
      <SwitchRow
        title={t('scoring.schedule.wholeRound')}
        subtitle={t('scoring.schedule.wholeRoundHint')}
        value={isWholeRound}
        onValueChange={setIsWholeRound}
      />
      <Button
        label={t('common.actions.save')}
        isLoading={matchState.isLoading || roundState.isLoading}
        onPress={handleSubmit}
      />
    </>
  );
};

export default SchedulePanel;
