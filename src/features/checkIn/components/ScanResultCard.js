import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Button, Card, Fill, Icon, IconTile, Row, Text } from '../../../components';
import { radii, sizes, spacing, useTheme } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { getEntrantName } from '../../entries/labels';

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

  if (!scan?.outcome) {
    return <ScanPrompt isSending={Boolean(scan)} />;
  }
  const { tone, icon, title, detail, entry, canUndo, canRetry } = scan.outcome;

  return (
    <Row gap="md" style={[styles.card, { backgroundColor: colors[tone] }]}>
      <View style={[styles.icon, { backgroundColor: colors.black }]}>
        <Icon name={icon} size={28} color={tone} />
      </View>
      <Fill role="alert">
        <Text variant="heading" color="black">
          {title}
        </Text>
        {entry && (
          <Text variant="bodyStrong" color="black" numberOfLines={2}>
            {joinDetails([getEntrantName(entry), entry.teamName])}
          </Text>
        )}
        <Text variant="bodySmall" color="black">
          {detail}
        </Text>
      </Fill>
      {(canUndo || canRetry) && (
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
