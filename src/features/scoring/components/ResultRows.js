import { useTranslation } from 'react-i18next';

import { Avatar, Fill, Row, Stack, Text } from '../../../components';
import { getSideName } from '../descriptions';
import { getWinner, hasForfeited, hasResult, SIDES } from '../results';

/** Both sides with their scores. `byeSide` names the side that has no competitor by design. */
const ResultRows = ({ competitorsBySide, result, byeSide }) => {
  const { t } = useTranslation();
  const winner = hasResult(result) ? getWinner(result) : undefined;

  const renderSide = (side) => {
    const competitor = competitorsBySide[side];
    const isBye = byeSide === side || byeSide === 'both';
    const name = isBye ? t('scoring.bye') : getSideName(competitor, t);
    const isDimmed = !competitor || (winner !== undefined && ![side, 'draw'].includes(winner));
    return (
      <Row key={side} gap="md">
        <Avatar name={competitor && name} avatarUrl={competitor?.avatarUrl} size={28} />
        <Fill>
          <Text
            variant={isDimmed ? 'body' : 'bodyStrong'}
            color={isDimmed ? 'textSecondary' : 'text'}
            numberOfLines={1}
          >
            {name}
          </Text>
        </Fill>
        {hasForfeited(result, side) ? (
          <Text variant="label" color="textSecondary">
            {t('scoring.forfeited')}
          </Text>
        ) : (
          <Text variant="subheading" color={winner === side ? 'brandText' : 'textSecondary'}>
            {result[`score${side}`] ?? '–'}
          </Text>
        )}
      </Row>
    );
  };

  return <Stack gap="sm">{SIDES.map(renderSide)}</Stack>;
};

export default ResultRows;
