import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Stack } from '../basics/layout';
import Text from '../basics/Text';

const FieldError = ({ message }) => {
  // On a phone, neither the alert role nor `aria-live` makes a screen reader announce a Text.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Text role="alert" variant="bodySmall" color="error">
      {message}
    </Text>
  );
};

const FieldFrame = ({ label, error, hint, style, children }) => (
  <Stack gap="sm" style={style}>
    {Boolean(label) && <Text variant="label">{label}</Text>}
    {children}
    {Boolean(error) && <FieldError message={error} />}
    {!error && Boolean(hint) && (
      <Text variant="caption" color="textSecondary">
        {hint}
      </Text>
    )}
  </Stack>
);

export default FieldFrame;
