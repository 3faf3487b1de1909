import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import QRCode from 'react-native-qrcode-svg';
import Svg, { Line } from 'react-native-svg';

import { Avatar, Card, Row, SkeletonBlock, Stack, Text, useIsLargeText } from '../../../components';
import { MAX_BAR_FONT_SCALE, useStyles, useTheme } from '../../../theme';
import EntryStatusBadge from '../../entries/components/EntryStatusBadge';
import EventCover from '../../events/components/EventCover';
import TicketDetails from './TicketDetails';

const CODE_SIZE = 184;
const CODE_PADDING = 24;
const COVER_HEIGHT = 132;
const COVER_ICON_SIZE = 128;
// In a shorter window, or with large text, the code comes first, so that it needs no scrolling.
const MIN_TALL_WINDOW_HEIGHT = 700;

export const TicketCardSkeleton = () => {
  const styles = useStyles(createStyles);
  const codeSize = CODE_SIZE + 2 * CODE_PADDING;

  return (
    <Card isPadded={false} style={styles.card}>
      <SkeletonBlock height={COVER_HEIGHT} radius={0} />
      <Stack gap="xl" style={styles.body}>
        <SkeletonBlock height={40} />
        <SkeletonBlock width={codeSize} height={codeSize} style={styles.centered} />
        <SkeletonBlock width="50%" height={24} style={styles.centered} />
      </Stack>
    </Card>
  );
};

const TicketCard = ({ ticket: { entry, event, checkInOpensAt } }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const isCodeFirst = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT || isLargeText;
  const details = <TicketDetails event={event} checkInOpensAt={checkInOpensAt} />;

  const code = (
    <Stack gap="lg">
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
      <Row justify="center" wrap>
        <Row style={styles.shrinking}>
          <Avatar name={entry.displayName} avatarUrl={entry.avatarUrl} size={32} />
          <Text variant="subheading" style={styles.shrinking}>
            {entry.displayName}
          </Text>
        </Row>
        <EntryStatusBadge entry={entry} />
      </Row>
      {Boolean(entry.teamName) && (
        <Text variant="label" color="textSecondary" align="center">
          {entry.teamName}
        </Text>
      )}
    </Stack>
  );

  return (
    <Card isPadded={false} style={styles.card}>
      <EventCover
        event={event}
        iconSize={COVER_ICON_SIZE}
        style={[styles.cover, !isCodeFirst && styles.tallCover]}
      >
        <Text variant="label" color="onCover" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {event.gameTitle}
        </Text>
        <Text
          role="heading"
          variant="heading"
          color="onCover"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {event.title}
        </Text>
      </EventCover>
      <Stack gap="lg" style={styles.body}>
        {isCodeFirst ? code : details}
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
        {isCodeFirst ? details : code}
      </Stack>
    </Card>
  );
};

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    card: { alignSelf: 'center', width: '100%', maxWidth: 336, borderRadius: radii.lg },
    cover: { justifyContent: 'flex-end', padding: spacing.xl },
    tallCover: { minHeight: COVER_HEIGHT },
    body: { padding: spacing.xl },
    // The white padding is the quiet zone that a scanner needs.
    code: {
      alignSelf: 'center',
      padding: CODE_PADDING,
      borderRadius: radii.md,
      backgroundColor: colors.white,
    },
    centered: { alignSelf: 'center' },
    shrinking: { flexShrink: 1, minWidth: 0 },
  });

export default TicketCard;
