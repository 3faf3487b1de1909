import { useTranslation } from 'react-i18next';

import useAction from '../../../../api/useAction';
import { Button } from '../../../../components';
import { usePairNextRoundMutation } from '../../api';

const PairRoundButton = ({ bracket }) => {
  const { t } = useTranslation();
  const round = Math.max(...bracket.matches.map((match) => match.round)) + 1;
  const [pairNextRound, { isLoading }] = useAction(usePairNextRoundMutation);

  return (
    <Button
      icon="shuffle-variant"
      label={t('bracket.pairRound', { round, roundCount: bracket.roundCount })}
      isLoading={isLoading}
      onPress={() =>
        pairNextRound({ eventId: bracket.eventId, body: { groupId: bracket.groupId } })
      }
    />
  );
};

export default PairRoundButton;
