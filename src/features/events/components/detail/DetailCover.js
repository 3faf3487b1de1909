import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Row, StatusBadge, Text, useIsNarrowScreen } from '../../../../components';
import { spacing } from '../../../../theme';
import { getEventTitle } from '../../labels';
import EventCover from '../EventCover';
import { TOP_BAR_HEIGHT } from './DetailTopBar';

export const COVER_HEIGHT = 204;
const MAX_DISPLAY_TITLE_LENGTH = 36;

const DetailCover = ({ event }) => {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const title = getEventTitle(event);
  const isTitleCompact = useIsNarrowScreen() || title.length > MAX_DISPLAY_TITLE_LENGTH;
  const isPreview = event.role === 'preview';
  const labels = [
    event.gameTitle,
    !isPreview && t(`events.formats.${event.format}`),
    !isPreview && (event.isOnsite ? t('events.detail.onsite') : t('events.detail.online')),
    event.visibility !== 'public' && t(`events.visibilities.${event.visibility}`),
  ];

  return (
    <EventCover
      event={event}
      style={[styles.cover, { minHeight: COVER_HEIGHT + top, paddingTop: top + TOP_BAR_HEIGHT }]}
    >
      <Row gap="xs" wrap style={styles.badges}>
        {event.status === 'ongoing' && (
          <StatusBadge tone="live" label={t('events.statuses.ongoing')} style={styles.liveBadge} />
        )}
        {[...new Set(labels.filter(Boolean))].map((label) => (
          <StatusBadge key={label} tone="cover" label={label} />
        ))}
      </Row>
      <Text role="heading" variant={isTitleCompact ? 'title' : 'display'} color="onCover">
        {title}
      </Text>
    </EventCover>
  );
};

const styles = StyleSheet.create({
  cover: { justifyContent: 'flex-end', gap: spacing.sm, padding: spacing.gutter },
  badges: { marginTop: spacing.md },
  liveBadge: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: spacing.xl,
  },
});

export default DetailCover;
