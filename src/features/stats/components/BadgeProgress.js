import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { ProgressBar, Stack, Text } from '../../../components';
import { spacing } from '../../../theme';
import { formatShortDate } from '../../../utils/dates';

/** The date of an earned badge, or the progress towards a locked one. */
const BadgeProgress = ({ badge }) => {
  const { t } = useTranslation();
  const progressText = t('stats.achievements.progress', badge);

  return (
    <Stack gap="xs" style={styles.container}>
      {!badge.earnedAt && (
        <ProgressBar value={badge.progress} max={badge.target} label={progressText} />
      )}
      <Text variant="caption" color={badge.earnedAt ? 'success' : 'textSecondary'} align="center">
        {badge.earnedAt
          ? t('stats.achievements.earnedOn', { date: formatShortDate(badge.earnedAt) })
          : progressText}
      </Text>
    </Stack>
  );
};

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', paddingHorizontal: spacing.xs },
});

export default BadgeProgress;
