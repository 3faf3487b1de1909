import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Fill, IconTile, Row, Stack, Text } from '../../../components';
import { useStyles } from '../../../theme';
import { formatRelativeTime } from '../../../utils/dates';
import { joinLabelParts } from '../../../utils/text';
import { describeNotification } from '../describeNotification';
import { getKindOptions } from '../kinds';

const NotificationCard = ({ notification, onPress }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { title, body } = describeNotification(notification, t);
  const { icon, tone } = getKindOptions(notification.kind);
  const isUnread = !notification.readAt;
  const age = formatRelativeTime(notification.createdAt);

  return (
    <Card
      label={joinLabelParts([isUnread && t('notifications.unread'), title, body, age])}
      onPress={() => onPress(notification)}
      style={[styles.card, isUnread && styles.unreadCard]}
    >
      <Row gap="md" align="flex-start">
        <IconTile icon={icon} tone={tone} style={isUnread && styles.unreadTile} />
        <Fill>
          <Stack gap="xxs">
            <Text variant={isUnread ? 'bodyStrong' : 'body'}>{title}</Text>
            {Boolean(body) && (
              <Text variant="bodySmall" color="textSecondary">
                {body}
              </Text>
            )}
            <Text
              variant={isUnread ? 'captionStrong' : 'caption'}
              color={isUnread ? 'brandText' : 'textSecondary'}
            >
              {age}
            </Text>
          </Stack>
        </Fill>
        {isUnread && <View style={styles.unreadDot} />}
      </Row>
    </Card>
  );
};

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    card: { padding: spacing.md },
    unreadCard: { backgroundColor: colors.brandTint },
    unreadTile: { backgroundColor: colors.card },
    unreadDot: {
      width: spacing.md,
      height: spacing.md,
      marginTop: spacing.xs,
      borderRadius: radii.pill,
      backgroundColor: colors.brand,
    },
  });

export default NotificationCard;
