import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Avatar, Card, Fill, IconTile, Row, Text } from '../../../components';
import { selectCurrentUserId } from '../../../store/sessionSlice';
import { MAX_BAR_FONT_SCALE, useStyles } from '../../../theme';
import { getDisplayName } from '../../../utils/displayName';
import { formatBadgeCount, joinLabelParts } from '../../../utils/text';
import { formatActivityTime, getThreadTitle, ROOM_ICONS } from '../labels';

const PICTURE_SIZE = 48;

const getPreviewText = ({ kind, lastMessage }, { userId, isSenderMuted }, t) => {
  if (!lastMessage) {
    return t('messages.chat.emptyTitle');
  }
  if (isSenderMuted) {
    return t('messages.mute.hiddenMessage');
  }
  const { body, sender } = lastMessage;
  if (sender.id === userId) {
    return t('messages.threads.preview', { name: t('common.you'), body });
  }
  return kind === 'direct'
    ? body
    : t('messages.threads.preview', { name: getDisplayName(sender, t), body });
};

const ThreadRow = ({ thread, isSenderMuted, onPress }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const userId = useSelector(selectCurrentUserId);
  const { event, lastMessage, otherUser, unreadCount } = thread;
  const title = getThreadTitle(thread, t);
  const preview = getPreviewText(thread, { userId, isSenderMuted }, t);
  const isUnread = unreadCount > 0;
  const unreadLabel = isUnread && t('messages.threads.unread', { count: unreadCount });

  return (
    <Card
      label={joinLabelParts([title, event.title, unreadLabel, preview])}
      onPress={() => onPress(thread)}
      style={styles.card}
    >
      {otherUser ? (
        <Avatar name={title} avatarUrl={otherUser.avatarUrl} size={PICTURE_SIZE} />
      ) : (
        <IconTile icon={ROOM_ICONS[thread.kind]} size={PICTURE_SIZE} />
      )}
      <Fill>
        <Row>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.fill}>
            {title}
          </Text>
          {lastMessage && (
            <Text variant="caption" color={isUnread ? 'brandText' : 'textSecondary'}>
              {formatActivityTime(lastMessage.sentAt, t)}
            </Text>
          )}
        </Row>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {event.title}
        </Text>
        <Row style={styles.preview}>
          <Text
            variant={isUnread ? 'label' : 'bodySmall'}
            color={isUnread ? 'text' : 'textSecondary'}
            numberOfLines={1}
            style={styles.fill}
          >
            {preview}
          </Text>
          {isUnread && (
            <View style={styles.badge}>
              <Text
                variant="captionStrong"
                color="onBrand"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {formatBadgeCount(unreadCount)}
              </Text>
            </View>
          )}
        </Row>
      </Fill>
    </Card>
  );
};

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
    fill: { flex: 1 },
    preview: { marginTop: spacing.xs },
    badge: {
      minWidth: spacing.xl,
      alignItems: 'center',
      paddingHorizontal: spacing.xs + spacing.xxs,
      paddingVertical: spacing.xxs,
      borderRadius: radii.pill,
      backgroundColor: colors.brand,
    },
  });

export default memo(ThreadRow);
