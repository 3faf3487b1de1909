import { StyleSheet, View } from 'react-native';
import { getToneColorNames, radii, spacing, useTheme } from '../../theme';
import { useIsLargeText } from '../useFontScale';
import Button from './Button';
import Icon from './Icon';
import { Row } from './layout';
import Text from './Text';

const DEFAULT_ICONS = {
  brand: 'information-outline',
  neutral: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

const Banner = ({
  title,
  message,
  tone = 'warning',
  icon = DEFAULT_ICONS[tone],
  actionLabel,
  onAction,
  style,
}) => {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { foreground, background } = getToneColorNames(tone);

  return (
    <Row
      role={tone === 'error' ? 'alert' : 'status'}
      gap="md"
      wrap={isLargeText}
      justify="flex-end"
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon} color={foreground} />
      <View style={[styles.text, isLargeText && styles.wideText]}>
        {Boolean(title) && (
          <Text variant="label" color={foreground}>
            {title}
          </Text>
        )}
        <Text variant={title ? 'bodySmall' : 'label'} color={foreground}>
          {message}
        </Text>
      </View>
      {Boolean(actionLabel) && (
        <Button
          variant="text"
          label={actionLabel}
          onPress={onAction}
          style={!isLargeText && styles.action}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  banner: { rowGap: 0, paddingHorizontal: spacing.md, borderRadius: radii.input },
  text: { flexGrow: 1, flexBasis: 0, minWidth: 0, paddingVertical: spacing.md },
  // This width leaves room for the icon, and moves the action below.
  wideText: { flexBasis: '80%' },
  action: { maxWidth: '40%' },
});

export default Banner;
