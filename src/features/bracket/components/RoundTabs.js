import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../../components';
import { getRoundName } from '../matchText';

const RoundTabs = ({ rounds, selectedRound, isTree = false, onSelect }) => {
  const { t } = useTranslation();

  return (
    <ChipGroup
      isScrollable
      label={t('bracket.rounds')}
      options={rounds.map((round) => ({ value: round.key, label: getRoundName(round, isTree, t) }))}
      value={selectedRound.key}
      onChange={(roundKey) => onSelect(rounds.find(({ key }) => key === roundKey))}
    />
  );
};

export default RoundTabs;
