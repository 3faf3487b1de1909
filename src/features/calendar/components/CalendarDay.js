import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row, Text, Touchable } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { formatLongDate } from '../../../utils/dates';
import { joinLabelParts } from '../../../utils/text';

const MAX_DOT_COUNT = 3;
const DOT_SIZE = 5;

const getColorNames = ({ isSelected, hasOverlap, eventCount }) => {
  if (hasOverlap) {
    return isSelected
      ? { fill: 'live', text: 'onLive', dot: 'onLive' }
      : { fill: 'errorTint', text: 'error', dot: 'error' };
  }
  if (isSelected) {
    return { fill: 'brand', text: 'onBrand', dot: 'onBrand' };
  }
  return { fill: eventCount > 0 ? 'brandTint' : 'background', text: 'text', dot: 'brandText' };
};

/** The `dayComponent` of react-native-calendars. */
const CalendarDay = ({ date, marking, state, onPress }) => {
  const { t } = useTranslation();
  const { isSelected, eventCount, hasOverlap } = marking;
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const colorNames = getColorNames(marking);
  const isToday = state === 'today';
  const label = [
    formatLongDate(date.dateString),
    isToday && t('calendar.today'),
    eventCount > 0 && t('calendar.eventCount', { count: eventCount }),
    hasOverlap && t('calendar.overlapping'),
    isSelected && t('calendar.selected'),
  ];

  return (
    <Touchable label={joinLabelParts(label)} onPress={() => onPress(date)} style={styles.target}>
      <View
        style={[
          styles.tile,
          { backgroundColor: colors[colorNames.fill] },
          isToday && !isSelected && styles.today,
        ]}
      >
        <Text
          variant={isSelected || eventCount > 0 ? 'bodyStrong' : 'body'}
          color={colorNames.text}
          maxFontSizeMultiplier={1.4}
        >
          {date.day}
        </Text>
        <Row gap="xxs" style={styles.dots}>
          {Array.from({ length: Math.min(eventCount, MAX_DOT_COUNT) }, (_element, index) => (
            <View key={index} style={[styles.dot, { backgroundColor: colors[colorNames.dot] }]} />
          ))}
        </Row>
      </View>
    </Touchable>
  );
};

const createStyles = ({ colors, radii, sizes, spacing }) =>
  StyleSheet.create({
    target: { alignSelf: 'stretch', paddingHorizontal: spacing.xxs },
    tile: {
      minHeight: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.input,
    },
    today: { borderWidth: sizes.border, borderColor: colors.textSecondary },
    dots: { position: 'absolute', bottom: spacing.xs },
    dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill },
  });

export default CalendarDay;
