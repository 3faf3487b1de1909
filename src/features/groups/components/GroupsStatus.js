import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, ProgressBar, Row, Stack, Text } from '../../../components';
import { spacing } from '../../../theme';
import { countUnits } from '../groupRows';

/** The organizer's grouping progress, or the reason that the groups are locked. */
const GroupsStatus = ({ groups }) => {
  const { t } = useTranslation();
  const totalCount = countUnits(groups);
  const placedCount = totalCount - groups.ungrouped.length;
  const progressText = t('groups.progress', { placedCount, totalCount });

  if (groups.hasResults) {
    return <Banner tone="neutral" icon="lock-outline" message={t('groups.locked')} />;
  }
  return (
    <Stack gap="sm" style={styles.progress}>
      <Row justify="space-between" wrap>
        <Text variant="label">{progressText}</Text>
        <Text variant="caption" color="textSecondary">
          {t('groups.dragHint')}
        </Text>
      </Row>
      <ProgressBar value={placedCount} max={totalCount} label={progressText} />
    </Stack>
  );
};

const styles = StyleSheet.create({ progress: { paddingTop: spacing.xs } });

export default GroupsStatus;
