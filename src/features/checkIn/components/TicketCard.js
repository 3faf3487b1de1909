import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import QRCode from 'react-native-qrcode-svg';
import Svg, { Line } from 'react-native-svg';

import { Avatar, Card, Icon, Row, Stack, Text } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { formatDate, formatTime } from '../../../utils/dates';
import EntryStatusBadge from '../../entries/components/EntryStatusBadge';
import EventCover from '../../events/components/EventCover';

const CODE_SIZE = 184;

const TicketCard = ({ ticket: { entry, event, checkInOpensAt } }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const schedule = {
    date: formatDate(event.startAt),
    checkIn: formatTime(checkInOpensAt),
    start: formatTime(event.startAt),
  };

  return (
    <Card isPadded={false} style={styles.card}>
      <EventCover event={event} style={styles.cover}>
        <Text variant="label" color="onCover">
          {event.gameTitle}
        </Text>
        <Text role="heading" variant="heading" color="onCover">
          {event.title}
        </Text>
      </EventCover>
      <Stack gap="lg" style={styles.body}>
        <Row wrap justify="space-between">
          {Object.entries(schedule).map(([name, value]) => (
            <View key={name} accessible>
              <Text variant="caption" color="textSecondary">
                {t(`checkIn.ticket.schedule.${name}`)}
              </Text>
              <Text variant="bodyStrong">{value}</Text>
            </View>
          ))}
        </Row>
        {event.isOnsite && Boolean(event.venue) && (
          <Row gap="xs">
            <Icon name="map-marker-outline" size={16} color="textSecondary" />
            <Text variant="bodySmall" color="textSecondary" style={styles.shrinking}>
              {event.venue}
            </Text>
          </Row>
        )}
        <Svg aria-hidden width="100%" height={2}>
          <Line
            x2="100%"
            y1={1}
            y2={1}
            stroke={colors.border}
            strokeWidth={2}
            strokeDasharray="6"
          />
        </Svg>
        <View
          accessible
          role="img"
          aria-label={t('checkIn.ticket.code')}
          accessibilityIgnoresInvertColors
          style={styles.code}
        >
          <QRCode
            value={entry.checkInToken}
            size={CODE_SIZE}
            color={colors.black}
            backgroundColor={colors.white}
          />
        </View>
        <Row wrap justify="center">
          <Avatar name={entry.displayName} avatarUrl={entry.avatarUrl} size={32} />
          <Text variant="subheading" style={styles.shrinking}>
            {entry.displayName}
          </Text>
          <EntryStatusBadge entry={entry} />
        </Row>
        {Boolean(entry.teamName) && (
          <Text variant="label" color="textSecondary" align="center">
            {entry.teamName}
          </Text>
        )}
      </Stack>
    </Card>
  );
};

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    card: { alignSelf: 'center', width: '100%', maxWidth: 336, borderRadius: radii.lg },
    cover: { minHeight: 132, justifyContent: 'flex-end', padding: spacing.xl },
    body: { padding: spacing.xl },
    // The white padding is the quiet zone that a scanner needs.
    code: {
      alignSelf: 'center',
      padding: spacing.xxl,
      borderRadius: radii.md,
      backgroundColor: colors.white,
    },
    shrinking: { flexShrink: 1 },
  });

export default TicketCard;
