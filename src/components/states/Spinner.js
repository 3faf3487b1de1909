import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { spacing, useTheme } from '../../theme';

const Spinner = ({ style }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.brandText}
      style={[styles.spinner, style]}
    />
  );
};

const styles = StyleSheet.create({
  spinner: { padding: spacing.lg },
});

export default Spinner;
