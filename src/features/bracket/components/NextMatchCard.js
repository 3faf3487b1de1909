import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Card, Fill, Icon, Row, Text, useIsLargeText } from '../../../components';
import { useStyles } from '../../../theme';
import { getDisplayName } from '../../../utils/displayName';
import { joinDetails, joinLabelParts } from '../../../utils/text';
import { getOppositeSide } from '../../scoring/results';
import { useGetNextMatchesQuery } from '../api';
import { formatMatchTime } from '../matchText';
import { getMatchLabel } from '../names';

const selectFirstDetail = ({ data }) => ({ detail: data?.items[0] });

const getHeadline = ({ status, station, scheduledAt }, t) => {
  const parts =
    status === 'live'
      ? [t('bracket.nextMatch.live'), station && t('scoring.start.stationName', { station })]
      : [t('bracket.nextMatch.next'), scheduledAt && formatMatchTime(scheduledAt)];
  return joinDetails(parts);
};

const NextMatchSide = ({ competitor, name, align }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <Row style={[styles.side, align === 'right' && styles.reversed]}>
      <Avatar
        name={competitor && getDisplayName(competitor, t)}
        avatarUrl={competitor?.avatarUrl}
      />
      <Fill>
        <Text
          variant={competitor ? 'bodyStrong' : 'bodySmall'}
          color={competitor ? 'text' : 'textSecondary'}
          align={align}
          numberOfLines={1}
        >
          {name}
        </Text>
        {competitor && (
          <Text variant="caption" color="textSecondary" align={align}>
            {t('bracket.seed', { seed: competitor.seed })}
          </Text>
        )}
      </Fill>
    </Row>
  );
};

/** The user's live or next match. Renders nothing when there is none. */
const NextMatchCard = ({ style }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { detail } = useGetNextMatchesQuery(undefined, { selectFromResult: selectFirstDetail });

  if (!detail) {
    return null;
  }

  const { match, mySide, eventTitle } = detail;
  const opponent = detail[`competitor${getOppositeSide(mySide)}`];
  const opponentName = opponent ? getDisplayName(opponent, t) : t('scoring.undecided');
  const headline = getHeadline(match, t);
  const roundName = getMatchLabel(match, t);
  const description = t('bracket.matchDescription', {
    round: roundName,
    sideA: t('common.you'),
    sideB: opponentName,
  });

  const openMatch = () =>
    navigation.navigate('Bracket', {
      eventId: match.eventId,
      groupId: match.groupId,
      matchId: match.id,
    });

  return (
    <Card
      isPadded={false}
      label={joinLabelParts([headline, description, eventTitle])}
      onPress={openMatch}
      style={[styles.card, style]}
    >
      <Row style={styles.header}>
        <Icon
          name={match.status === 'live' ? 'bullhorn' : 'clock-outline'}
          size={18}
          color="onBrand"
        />
        <Fill>
          <Text variant="label" color="onBrand">
            {isLargeText ? joinDetails([headline, roundName]) : headline}
          </Text>
        </Fill>
        {!isLargeText && (
          <Text variant="bodySmall" color="onBrand" align="right" style={styles.round}>
            {roundName}
          </Text>
        )}
      </Row>
      <Row style={styles.body}>
        {!isLargeText && (
          <NextMatchSide
            competitor={detail[`competitor${mySide}`]}
            name={t('common.you')}
            align="left"
          />
        )}
        <Text variant="captionStrong" color="textSecondary">
          {t('bracket.versus')}
        </Text>
        <NextMatchSide
          competitor={opponent}
          name={opponentName}
          align={isLargeText ? 'left' : 'right'}
        />
      </Row>
      <Text
        variant="caption"
        color="textSecondary"
        align="center"
        numberOfLines={1}
        style={styles.eventTitle}
      >
        {eventTitle}
      </Text>
    </Card>
  );
};

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    card: { borderColor: colors.brand },
    header: {
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      backgroundColor: colors.brand,
    },
    round: { maxWidth: '45%' },
    body: { paddingHorizontal: spacing.md, paddingTop: spacing.md },
    side: { flex: 1 },
    reversed: { flexDirection: 'row-reverse' },
    eventTitle: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  });

export default NextMatchCard;
