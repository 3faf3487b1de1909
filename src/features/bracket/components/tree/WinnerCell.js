import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Fill, Icon, Text } from '../../../../components';
import { radii, spacing } from '../../../../theme';
import { getDisplayName } from '../../../../utils/displayName';
import { useBracket } from '../../BracketContext';
import { getWinnerEntryId } from '../../rounds';
import useMatchMetrics from '../../useMatchMetrics';

/** The end of the tree: the winner of `match`, which is a final or the third-place match. */
const WinnerCell = ({ match }) => {
  const { t } = useTranslation();
  const { bracket, competitorsById } = useBracket();
  const { captionHeight, cardHeight } = useMatchMetrics();
  const winner = competitorsById.get(getWinnerEntryId(match));
  const isThirdPlace = match.section === 'third_place';
  const isGroup = bracket.groups.find(({ id }) => id === bracket.groupId).kind === 'group';
  const titleKey = isGroup ? 'bracket.groupWinner' : 'bracket.champion';
  const medalColor = isThirdPlace ? 'bronze' : 'gold';

  return (
    <Card accessible style={[styles.cell, { marginTop: captionHeight, height: cardHeight }]}>
      <Icon
        name={isThirdPlace ? 'medal' : 'trophy'}
        size={28}
        color={winner ? medalColor : 'track'}
      />
      <Fill>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {t(isThirdPlace ? 'bracket.thirdPlace' : titleKey)}
        </Text>
        <Text variant="label" color={winner ? 'text' : 'textSecondary'} numberOfLines={2}>
          {winner ? getDisplayName(winner, t) : t('scoring.undecided')}
        </Text>
      </Fill>
    </Card>
  );
};

const styles = StyleSheet.create({
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.sm,
  },
});

export default WinnerCell;
