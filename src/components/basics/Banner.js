import { StyleSheet } from 'react-native';
import { getToneColorNames, radii, spacing, useTheme } from '../../theme';
import Button from './Button';
import Icon from './Icon';
import { Fill, Row } from './layout';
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
  const { foreground, background } = getToneColorNames(tone);

  return (
    <Row
      role={tone === 'error' ? 'alert' : 'status'}
      gap="md"
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon} color={foreground} />
      <Fill style={styles.text}>
        {Boolean(title) && (
          <Text variant="label" color={foreground}>
            {title}
          </Text>
        )}
        <Text variant={title ? 'bodySmall' : 'label'} color={foreground}>
          {message}
        </Text>
      </Fill>
      {Boolean(actionLabel) && (
        <Button variant="text" label={actionLabel} onPress={onAction} style={styles.action} />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, borderRadius: radii.input },
  text: { paddingVertical: spacing.md },
  action: { maxWidth: '40%' },
});

export default Banner;
