import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Row, Text, Touchable, useIsLargeText } from '../../../components';
import { spacing } from '../../../theme';
import BadgeProgress from './BadgeProgress';
import BadgeRosette from './BadgeRosette';

const STAGGER_MS = 60;

// Reanimated skips an entering animation when the system reduces motion.
const createEntrance = (index) => ZoomIn.delay(index * STAGGER_MS).springify();

const BadgeGrid = ({ badges, onSelect }) => {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <Row gap={null} align="flex-start" wrap>
      {badges.map((badge, index) => (
        <Touchable
          key={badge.code}
          label={t(`stats.badges.${badge.code}`)}
          accessibilityHint={t('stats.achievements.progress', badge)}
          style={[styles.tile, isLargeText && styles.wideTile]}
          onPress={() => onSelect(badge.code)}
        >
          <Animated.View entering={badge.earnedAt ? createEntrance(index) : undefined}>
            <BadgeRosette badge={badge} />
          </Animated.View>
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
  tile: {
    width: '33.3%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  wideTile: { width: '50%' },
});

export default BadgeGrid;
