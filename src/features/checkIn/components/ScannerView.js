import { StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Screen } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { ThemeProvider, spacing } from '../../../theme';
import useManualCheckIn from '../useManualCheckIn';
import useScanner from '../useScanner';
import ScanFrame from './ScanFrame';
import ScanResultCard from './ScanResultCard';

/** Black in both themes. `hasCamera` is false until the permission has been granted. */
const ScannerView = ({ eventId, subtitle, hasCamera, onCameraError, onSearch }) => {
  const { t } = useTranslation();
  const { CodeScanner } = useServices().components;
  const isFocused = useIsFocused();
  const { scan, handleScan, retryScan, clearScan } = useScanner(eventId);
  const { undoEntryCheckIn } = useManualCheckIn(eventId);

  const undoScan = async () => {
    const { error } = await undoEntryCheckIn(scan.outcome.entry);
    if (!error) {
      clearScan();
    }
  };

  return (
    <ThemeProvider preference="dark">
      <Screen
        title={t('checkIn.title')}
        subtitle={subtitle}
        footer={
          <Button
            variant="secondary"
            icon="account-search-outline"
            label={t('entries.searchByName')}
            onPress={onSearch}
          />
        }
      >
        {hasCamera && (
          <CodeScanner
            isActive={isFocused}
            onScan={handleScan}
            onError={onCameraError}
            style={StyleSheet.absoluteFill}
          />
        )}
        <ScanFrame color={scan?.outcome?.tone ?? 'white'} />
        <View style={styles.result}>
          <ScanResultCard scan={scan} onUndo={undoScan} onRetry={retryScan} />
        </View>
      </Screen>
    </ThemeProvider>
  );
};

const styles = StyleSheet.create({
  // The minimum height keeps the frame still while the result changes.
  result: { minHeight: 168, justifyContent: 'flex-end', padding: spacing.gutter },
});

export default ScannerView;
