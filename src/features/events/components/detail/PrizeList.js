import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Card, Icon, Row, SectionHeader, Stack, Text, useFontScale } from '../../../../components';
import { getMedalColor, spacing, useTheme } from '../../../../theme';
import { isPlacingPrize } from '../../labels';

const MIN_PRIZE_WIDTH = 88;

const PrizeList = ({ event }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const prizeStyle = [styles.prize, { flexBasis: MIN_PRIZE_WIDTH * useFontScale() }];

  const renderPrize = (reward, index) => {
    const isForPlacing = isPlacingPrize(event.format, index);
    return (
      <Card key={index} accessible style={prizeStyle}>
        <Icon
          name={isForPlacing ? 'trophy' : 'gift-outline'}
          size={24}
          color={isForPlacing ? getMedalColor(colors, index + 1) : 'brandText'}
          style={styles.icon}
        />
        {isForPlacing && (
          <Text variant="caption" color="textSecondary">
            {t(`events.placings.${index + 1}`)}
          </Text>
        )}
        <Text variant="label">{reward}</Text>
      </Card>
    );
  };

  return (
    <Stack gap="sm">
      <SectionHeader title={t('events.detail.prizes')} />
      <Row align="stretch" wrap>
        {event.rewards.map(renderPrize)}
      </Row>
    </Stack>
  );
};

const styles = StyleSheet.create({
  prize: { flexGrow: 1, padding: spacing.md },
  icon: { marginBottom: spacing.xs },
});

export default PrizeList;
