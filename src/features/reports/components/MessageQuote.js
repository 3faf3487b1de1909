import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Stack, Text } from '../../../components';
import { useStyles } from '../../../theme';
import { getDisplayName } from '../../../utils/displayName';

const MessageQuote = ({ sender, body }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <Stack gap="xs" style={styles.quote}>
      <Text variant="captionStrong" color="textSecondary">
        {t('reports.messageFrom', { name: getDisplayName(sender, t) })}
      </Text>
      <Text>{body}</Text>
    </Stack>
  );
};

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    quote: {
      padding: spacing.md,
      borderLeftWidth: spacing.xs,
      borderLeftColor: colors.brand,
      borderRadius: radii.sm,
      backgroundColor: colors.inset,
    },
  });

export default MessageQuote;
