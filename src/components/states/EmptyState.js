import { useContext } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStyles } from '../../theme';
import Button from '../basics/Button';
import IconTile from '../basics/IconTile';
import { Stack } from '../basics/layout';
import Logo from '../basics/Logo';
import Text from '../basics/Text';
import { BottomClearanceContext } from '../screen/BottomClearanceContext';
import { IsInScrollViewContext } from '../screen/IsInScrollViewContext';

const HALO_SIZE = 140;
const SHORT_SCREEN_HALO_SIZE = 96;
const SHORT_SCREEN_HEIGHT = 700;
const MESSAGE_MAX_WIDTH = 290;
const TILE_RATIO = 0.66;

const EmptyState = ({
  icon,
  tone = 'brand',
  title,
  message,
  actionLabel,
  actionIcon,
  onAction,
  isCompact = false,
  style,
  children,
}) => {
  const styles = useStyles(createStyles);
  const isInScrollView = useContext(IsInScrollViewContext);
  const bottomClearance = useContext(BottomClearanceContext);
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const haloSize = isShortScreen ? SHORT_SCREEN_HALO_SIZE : HALO_SIZE;
  const titleVariant = isShortScreen ? 'heading' : 'title';

  const content = (
    <Stack
      gap={isCompact || isShortScreen ? 'lg' : 'xl'}
      align="center"
      style={[styles.state, style]}
    >
      {isCompact || tone !== 'brand' ? (
        <IconTile icon={icon} tone={tone} size={isCompact ? 56 : haloSize * TILE_RATIO} />
      ) : (
        <View style={[styles.halo, { width: haloSize, height: haloSize }]}>
          <Logo icon={icon} size={haloSize * TILE_RATIO} style={styles.tile} />
        </View>
      )}
      <Stack gap={isCompact ? 'xs' : 'sm'} align="center">
        <Text role="heading" variant={isCompact ? 'subheading' : titleVariant} align="center">
          {title}
        </Text>
        {Boolean(message) && (
          <Text
            variant={isCompact ? 'bodySmall' : 'body'}
            color="textSecondary"
            align="center"
            style={styles.message}
          >
            {message}
          </Text>
        )}
      </Stack>
      {Boolean(actionLabel) && (
        <Button
          label={actionLabel}
          icon={actionIcon}
          size={isCompact ? 'small' : 'large'}
          onPress={onAction}
          style={styles.action}
        />
      )}
      {children}
    </Stack>
  );

  // With large text, a full-size state can be taller than the screen, which would hide its action.
  return isCompact || isInScrollView ? (
    content
  ) : (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.scrollContent, { paddingBottom: bottomClearance }]}
    >
      {content}
    </ScrollView>
  );
};

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    scrollContent: { flexGrow: 1 },
    state: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
    halo: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.brandTint,
    },
    tile: { transform: [{ rotate: '-8deg' }] },
    message: { maxWidth: MESSAGE_MAX_WIDTH },
    action: { paddingHorizontal: spacing.xxl },
  });

export default EmptyState;
