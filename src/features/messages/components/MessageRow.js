import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Avatar, Button, Divider, Row, Stack, Text } from '../../../components';
import { spacing } from '../../../theme';
import { getDisplayName } from '../../../utils/displayName';
import { formatDayLabel } from '../labels';
import MessageBubble from './MessageBubble';

const AVATAR_SIZE = 32;

const MessageRow = ({
  message,
  isOwn,
  isMuted,
  isRoom,
  startsDay,
  startsRun,
  onPress,
  onRetry,
}) => {
  const { t } = useTranslation();
  const senderName = isOwn ? t('common.you') : getDisplayName(message.sender, t);
  const hasSenderColumn = isRoom && !isOwn;

  return (
    <View style={[styles.row, startsRun && styles.runStart]}>
      {startsDay && (
        <Row gap="md" style={styles.day}>
          <Divider style={styles.fill} />
          <Text variant="captionStrong" color="textSecondary">
            {formatDayLabel(message.sentAt, t)}
          </Text>
          <Divider style={styles.fill} />
        </Row>
      )}
      <Row align="flex-start" style={isOwn ? styles.own : styles.other}>
        {hasSenderColumn && (
          <View style={styles.avatar}>
            {startsRun && (
              <Avatar name={senderName} avatarUrl={message.sender.avatarUrl} size={AVATAR_SIZE} />
            )}
          </View>
        )}
        <Stack gap="xs" align={isOwn ? 'flex-end' : 'flex-start'} style={styles.fill}>
          {hasSenderColumn && startsRun && (
            <Text variant="captionStrong" color="textSecondary" numberOfLines={1}>
              {senderName}
            </Text>
          )}
          <MessageBubble
            message={message}
            senderName={senderName}
            isOwn={isOwn}
            isMuted={isMuted}
            startsRun={startsRun}
            onPress={() => onPress(message)}
          />
          {message.status === 'failed' && (
            <Row gap="xs">
              <Text role="alert" variant="captionStrong" color="error">
                {t('messages.chat.notSent')}
              </Text>
              <Button
                variant="text"
                size="small"
                icon="refresh"
                label={t('common.actions.retry')}
                onPress={() => onRetry(message)}
              />
            </Row>
          )}
        </Stack>
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.xs },
  runStart: { paddingTop: spacing.sm },
  day: { paddingTop: spacing.xs, paddingBottom: spacing.lg },
  own: { paddingLeft: spacing.xxxl + spacing.lg },
  other: { paddingRight: spacing.xxxl },
  avatar: { width: AVATAR_SIZE },
  fill: { flex: 1, minWidth: 0 },
});

export default memo(MessageRow);
