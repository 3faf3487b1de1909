import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Icon, Row, Stack, Text } from '../../../../components';
import { getMedalColor, MAX_BAR_FONT_SCALE, useStyles, useTheme } from '../../../../theme';
import { getDisplayName } from '../../../../utils/displayName';
import { listPodiumSteps } from '../../placings';

const STEP_HEIGHTS = [96, 68, 48];
const DISPLAY_ORDER = [1, 0, 2];

/** `placings` are the competitors that share the step, such as two losing semi-finalists. */
const PodiumStep = ({ placings }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const [{ placing }] = placings;
  const medalColor = getMedalColor(colors, placing);
  const names = placings.map(({ competitor }) => getDisplayName(competitor, t));
  const avatarSize = placing === 1 ? 68 : 52 - 16 * (placings.length - 1);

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
      <View style={styles.names}>
        {names.map((name, index) => (
          <Text
            key={index}
            variant="label"
            align="center"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            numberOfLines={names.length > 1 ? 1 : 2}
          >
            {name}
          </Text>
        ))}
      </View>
      <View
        style={[styles.step, { minHeight: STEP_HEIGHTS[placing - 1], borderTopColor: medalColor }]}
      >
        <Text variant="display">{placing}</Text>
      </View>
    </Stack>
  );
};

const Podium = ({ placings }) => {
  const styles = useStyles(createStyles);
  const steps = listPodiumSteps(placings);

  return (
    <Row align="flex-end">
      {DISPLAY_ORDER.map((index) =>
        steps[index].length > 0 ? (
          <PodiumStep key={index} placings={steps[index]} />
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
    names: { alignSelf: 'stretch' },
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
