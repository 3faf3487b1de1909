import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Card, Fill, Icon, StatusBadge, Text } from '../../../../components';
import { getMedalColor, spacing, useTheme } from '../../../../theme';
import { getDisplayName } from '../../../../utils/displayName';
import { formatCompetitorName } from '../../matchText';

const LAST_MEDAL_PLACING = 3;

const PlacingRow = ({ placing, competitor, isOwn }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const name = formatCompetitorName(competitor, isOwn, t);

  return (
    <Card
      accessible
      role="group"
      aria-label={t('bracket.results.placingDescription', { placing, name })}
      isHighlighted={isOwn}
      style={styles.row}
    >
      <Text variant="subheading" align="center" style={styles.placing}>
        {placing}
      </Text>
      <Avatar name={getDisplayName(competitor, t)} avatarUrl={competitor.avatarUrl} size={36} />
      <Fill>
        <Text variant="bodyStrong" numberOfLines={1}>
          {name}
        </Text>
      </Fill>
      {competitor.status !== 'active' && (
        <StatusBadge label={t(`bracket.competitorStatuses.${competitor.status}`)} />
      )}
      {placing <= LAST_MEDAL_PLACING && (
        <Icon name="trophy" color={getMedalColor(colors, placing)} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.sm,
    paddingVertical: spacing.sm,
  },
  placing: { minWidth: spacing.xxxl },
});

export default PlacingRow;
