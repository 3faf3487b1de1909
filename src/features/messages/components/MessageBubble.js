import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Icon, Row, Text, Touchable } from '../../../components';
import { useStyles } from '../../../theme';
import { formatTime } from '../../../utils/dates';

/** `message.status` is 'sending' or 'failed' until the server has the message. */
const MessageBubble = ({ message, senderName, isOwn, isMuted, startsRun, onPress }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isFailed = message.status === 'failed';
  const isSending = message.status === 'sending';
  const isBrandFilled = isOwn && !isFailed;
  const textColor = isBrandFilled ? 'onBrand' : 'text';
  const detailColor = isBrandFilled ? 'onBrand' : 'textSecondary';
  const text = isMuted ? t('messages.mute.hiddenMessage') : message.body;
  const time = formatTime(message.sentAt);

  return (
    <Touchable
      label={t('messages.chat.messageLabel', {
        name: senderName,
        text,
        time: isSending ? t('messages.chat.sending') : time,
      })}
      onPress={onPress}
      onLongPress={onPress}
      style={[
        styles.bubble,
        isBrandFilled && styles.own,
        isFailed && styles.failed,
        isMuted && styles.muted,
        startsRun && (isOwn ? styles.ownCorner : styles.otherCorner),
      ]}
    >
      <Text
        variant={isMuted ? 'bodySmall' : 'body'}
        color={isMuted ? 'textSecondary' : textColor}
        style={styles.text}
      >
        {text}
      </Text>
      <Row gap="xxs" style={styles.details}>
        <Text variant="micro" color={detailColor}>
          {time}
        </Text>
        {isBrandFilled && (
          <Icon name={isSending ? 'clock-outline' : 'check'} size={12} color={detailColor} />
        )}
      </Row>
    </Touchable>
  );
};

const createStyles = ({ colors, radii, sizes, spacing }) =>
  StyleSheet.create({
    bubble: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'flex-end',
      alignContent: 'center',
      justifyContent: 'flex-end',
      columnGap: spacing.sm,
      maxWidth: '100%',
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderWidth: sizes.border,
      borderColor: colors.border,
      borderRadius: radii.lg,
      backgroundColor: colors.inset,
    },
    own: { borderColor: colors.brand, backgroundColor: colors.brand },
    failed: { borderColor: colors.error, backgroundColor: colors.errorTint },
    muted: { borderStyle: 'dashed', backgroundColor: colors.background },
    ownCorner: { borderTopRightRadius: radii.xs },
    otherCorner: { borderTopLeftRadius: radii.xs },
    details: { paddingBottom: spacing.xxs },
    text: { flexGrow: 1, flexShrink: 1 },
  });

export default MessageBubble;
