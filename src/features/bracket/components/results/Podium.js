import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Icon, Row, Stack, Text } from '../../../../components';
import { getMedalColor, useStyles, useTheme } from '../../../../theme';
import { getDisplayName } from '../../../../utils/displayName';

const STEP_HEIGHTS = [96, 68, 48];
const DISPLAY_ORDER = [1, 0, 2];

/** `placings` are the competitors that share the step, such as two losing semi-finalists. */
const PodiumStep = ({ placings, height }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const [{ placing }] = placings;
  const medalColor = getMedalColor(colors, placing);
  const names = placings.map(({ competitor }) => getDisplayName(competitor, t));
  const avatarSize = placing === 1 ? 68 : 52 - 12 * (placings.length - 1);

  return (
    <Stack accessible gap="xs" align="center" style={styles.column}>
      {placing === 1 && <Icon name="crown" size={28} color="gold" />}
      <Row gap="xxs">
        {placings.map(({ competitor }, index) => (
          <View key={competitor.entryId} style={[styles.ring, { borderColor: medalColor }]}>
            <Avatar name={names[index]} avatarUrl={competitor.avatarUrl} size={avatarSize - 4} />
          </View>
        ))}
      </Row>
      <Text variant="label" align="center" numberOfLines={2}>
        {names.join(' · ')}
      </Text>
      <View style={[styles.step, { minHeight: height, borderTopColor: medalColor }]}>
        <Text variant="display">{placing}</Text>
      </View>
    </Stack>
  );
};

const MAX_SHARED_STEP_COUNT = 2;

const Podium = ({ placings }) => {
  const styles = useStyles(createStyles);
  const steps = STEP_HEIGHTS.map((height, index) => ({
    height,
    placings: placings
      .filter(({ placing }) => placing === index + 1)
      .slice(0, MAX_SHARED_STEP_COUNT),
  }));

  return (
    <Row align="flex-end">
      {DISPLAY_ORDER.map((index) =>
        steps[index].placings.length > 0 ? (
          <PodiumStep key={index} {...steps[index]} />
        ) : (
          <View key={index} style={styles.column} />
        ),
      )}
    </Row>
  );
};

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    column: { flex: 1 },
    ring: { padding: spacing.xxs, borderWidth: 3, borderRadius: radii.pill },
    step: {
      alignSelf: 'stretch',
      alignItems: 'center',
      justifyContent: 'center',
      marginTop: spacing.xs,
      borderTopWidth: 4,
      borderRadius: radii.xs,
      backgroundColor: colors.inset,
    },
  });

export default Podium;
