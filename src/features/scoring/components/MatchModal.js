import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { BottomSheet } from '../../../components';
import useCurrentUser from '../../auth/useCurrentUser';
import { findCachedBrackets } from '../../bracket/api';
import { isEventOrganizer } from '../../events/eventRules';
import { describeStage, getCompetitorsBySide } from '../descriptions';
import { selectQueuedScores } from '../queue/scoreQueueSlice';
import { hasBothSides, hasResult, isPlayable, SIDES } from '../results';
import MatchPanel from './panels/MatchPanel';

const getFirstPanelName = ({ event, match, isOrganizer, userSide }) => {
  if (event.status === 'cancelled') {
    return 'summary';
  }
  if (isOrganizer && hasBothSides(match) && match.status !== 'void') {
    return hasResult(match) ? 'correction' : 'score';
  }
  return event.allowsPlayerReports && userSide && isPlayable(match) ? 'report' : 'summary';
};

const useGroup = (groupId) =>
  useSelector((state) =>
    findCachedBrackets(state, groupId)[0]?.bracket.groups.find(({ id }) => id === groupId),
  );

const MatchSheet = ({ event, match, competitors, isVisible, onClose }) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const group = useGroup(match.groupId);
  const refusedScore = useSelector((state) =>
    selectQueuedScores(state).find((score) => score.matchId === match.id && score.refusal),
  );
  const [selectedPanelName, setSelectedPanelName] = useState(null);
  const competitorsBySide = getCompetitorsBySide(match, competitors);
  const context = {
    event,
    match,
    group,
    competitorsBySide,
    refusedScore,
    isOrganizer: isEventOrganizer(event),
    userSide: SIDES.find((side) => competitorsBySide[side]?.userIds.includes(user.id)),
    onClose,
    onSelectPanel: setSelectedPanelName,
  };
  const panelName = refusedScore ? 'refusal' : (selectedPanelName ?? getFirstPanelName(context));

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t(`scoring.panels.${panelName}`)}
      subtitle={describeStage(match, group, t)}
      onClose={onClose}
    >
      {/* The key discards typed scores when a side changes, so they cannot reach other players. */}
      <MatchPanel
        key={`${match.sideA}:${match.sideB}`}
        name={panelName}
        hasBackButton={panelName === selectedPanelName}
        {...context}
      />
    </BottomSheet>
  );
};

/** Shows `match` (the live provisional match, or null when closed) and the viewer's actions. */
const MatchModal = ({ event, match, competitors, onClose }) => {
  // `shown` outlives `match` for the exit animation. Each opening has a new `key`, and new state.
  const [shown, setShown] = useState({ key: 0, isOpen: false });
  if (match && (match !== shown.match || !shown.isOpen)) {
    const isSameOpening = shown.isOpen && shown.match.id === match.id;
    setShown({ key: isSameOpening ? shown.key : shown.key + 1, isOpen: true, match, competitors });
  } else if (!match && shown.isOpen) {
    setShown({ ...shown, isOpen: false });
  }

  return (
    Boolean(event && shown.match) && (
      <MatchSheet
        key={shown.key}
        event={event}
        match={shown.match}
        competitors={match ? competitors : shown.competitors}
        isVisible={shown.isOpen}
        onClose={onClose}
      />
    )
  );
};

export default MatchModal;
