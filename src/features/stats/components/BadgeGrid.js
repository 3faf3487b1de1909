import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Row, Text, Touchable } from '../../../components';
import { spacing } from '../../../theme';
import BadgeProgress from './BadgeProgress';
import BadgeRosette from './BadgeRosette';

const BadgeGrid = ({ badges, onSelect }) => {
  const { t } = useTranslation();

  return (
    <Row gap={null} align="flex-start" wrap>
      {badges.map((badge) => (
        <Touchable
          key={badge.code}
          label={t(`stats.badges.${badge.code}`)}
          accessibilityHint={t('stats.achievements.progress', badge)}
          style={styles.tile}
          onPress={() => onSelect(badge)}
        >
          <BadgeRosette badge={badge} />
          <Text variant="label" align="center">
            {t(`stats.badges.${badge.code}`)}
          </Text>
          <BadgeProgress badge={badge} />
        </Touchable>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  tile: { width: '33.3%', alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
});

export default BadgeGrid;
