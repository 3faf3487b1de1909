import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Card, Row, Stack, StatusBadge, Text } from '../../../components';
import { useStyles, useTheme } from '../../../theme';

const SEGMENTS = [
  { name: 'wins', color: 'success' },
  { name: 'draws', color: 'textSecondary' },
  { name: 'losses', color: 'error' },
];

/** Wins, draws and losses as one proportional bar. It renders nothing before the first match. */
const RecordCard = ({ stats }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const drawnSegments = SEGMENTS.filter(({ name }) => stats[name] > 0);

  if (drawnSegments.length === 0) {
    return null;
  }
  return (
    <Card>
      <Stack>
        <Row justify="space-between" wrap>
          <Text variant="bodyStrong">{t('stats.record.title')}</Text>
          {stats.bestPlacing !== null && (
            <StatusBadge
              tone="brand"
              icon="trophy"
              label={t('stats.record.bestPlacing', { placing: stats.bestPlacing })}
            />
          )}
        </Row>
        <Row gap="xxs">
          {drawnSegments.map(({ name, color }) => (
            <View
              key={name}
              style={[styles.segment, { flexGrow: stats[name], backgroundColor: colors[color] }]}
            />
          ))}
        </Row>
        <Row justify="space-between" wrap>
          {SEGMENTS.map(({ name, color }) => (
            <Text key={name} variant="label" color={color}>
              {t(`stats.record.counts.${name}`, { count: stats[name] })}
            </Text>
          ))}
        </Row>
      </Stack>
    </Card>
  );
};

const createStyles = ({ radii, spacing }) =>
  StyleSheet.create({
    segment: { minWidth: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
  });

export default RecordCard;
