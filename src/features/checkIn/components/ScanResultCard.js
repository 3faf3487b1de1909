import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Fill,
  Icon,
  IconTile,
  Row,
  Text,
  useIsLargeText,
  useIsNarrowScreen,
} from '../../../components';
import { MAX_BAR_FONT_SCALE, radii, sizes, spacing, useTheme } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { getEntrantName } from '../../entries/labels';

// The card does not scroll, so larger text would cover the camera's view.
const OutcomeText = (textProps) => (
  <Text color="black" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} {...textProps} />
);

const ScanPrompt = ({ isSending }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Card>
      <Row gap="md">
        {isSending ? (
          <ActivityIndicator aria-hidden color={colors.brand} style={styles.spinner} />
        ) : (
          <IconTile icon="qrcode-scan" />
        )}
        <Fill>
          <Text variant="bodyStrong">{t(isSending ? 'checkIn.sending' : 'checkIn.prompt')}</Text>
        </Fill>
      </Row>
    </Card>
  );
};

/** Each outcome differs in colour, icon and words. */
const ScanResultCard = ({ scan, onUndo, onRetry }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();

  const isNarrow = useIsNarrowScreen();
  const isLargeText = useIsLargeText();
  if (!scan?.outcome) {
    return <ScanPrompt isSending={Boolean(scan)} />;
  }
  const { tone, icon, title, detail, entry, canUndo, canRetry } = scan.outcome;
  const hasAction = canUndo || canRetry;
  const hasRoomForIcon = !hasAction || !(isNarrow || isLargeText);

  return (
    <Row gap="md" style={[styles.card, { backgroundColor: colors[tone] }]}>
      {hasRoomForIcon && (
        <View style={[styles.icon, { backgroundColor: colors.black }]}>
          <Icon name={icon} size={28} color={tone} />
        </View>
      )}
      <Fill role="alert">
        <OutcomeText variant="heading">{title}</OutcomeText>
        {entry && (
          <OutcomeText variant="bodyStrong" numberOfLines={2}>
            {joinDetails([getEntrantName(entry), entry.teamName])}
          </OutcomeText>
        )}
        <OutcomeText variant="bodySmall">{detail}</OutcomeText>
      </Fill>
      {hasAction && (
        <Button
          variant="secondary"
          size="small"
          label={t(canUndo ? 'common.actions.undo' : 'common.actions.retry')}
          onPress={canUndo ? onUndo : onRetry}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  card: { minHeight: 112, padding: spacing.lg, borderRadius: radii.lg },
  icon: { padding: spacing.md, borderRadius: radii.pill },
  spinner: { width: sizes.iconTile, height: sizes.iconTile },
});

export default ScanResultCard;
