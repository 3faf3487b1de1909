import { Stack } from '../basics/layout';
import Text from '../basics/Text';

const FieldFrame = ({ label, error, hint, style, children }) => (
  <Stack gap="sm" style={style}>
    {Boolean(label) && <Text variant="label">{label}</Text>}
    {children}
    {Boolean(error) && (
      <Text role="alert" aria-live="polite" variant="bodySmall" color="error">
        {error}
      </Text>
    )}
    {!error && Boolean(hint) && (
      <Text variant="caption" color="textSecondary">
        {hint}
      </Text>
    )}
  </Stack>
);

export default FieldFrame;
