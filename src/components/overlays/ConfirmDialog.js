import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useStyles } from '../../theme';
import Button from '../basics/Button';
import IconTile from '../basics/IconTile';
import { Stack } from '../basics/layout';
import Text from '../basics/Text';
import BaseModal from './BaseModal';
import ModalScrollView from './ModalScrollView';

/** `alternativeAction` holds the Button props of a third choice, between confirm and cancel. */
const ConfirmDialog = ({
  isVisible,
  title,
  message,
  icon,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onClose,
  onHidden,
  alternativeAction,
  children,
}) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <BaseModal
      isVisible={isVisible}
      placement="center"
      label={title}
      onClose={onClose}
      onHidden={onHidden}
    >
      <View style={[styles.dialog, { marginBottom: insets.bottom + spacing.xxxl }]}>
        <ModalScrollView contentContainerStyle={styles.content}>
          <Stack gap="sm" align="center">
            {Boolean(icon) && (
              <IconTile
                icon={icon}
                size={52}
                tone={isDestructive ? 'error' : 'brand'}
                style={styles.icon}
              />
            )}
            <Text role="heading" variant="heading" align="center">
              {title}
            </Text>
            {Boolean(message) && (
              <Text color="textSecondary" align="center">
                {message}
              </Text>
            )}
          </Stack>
          {children}
          <Stack gap="sm">
            <Button
              label={confirmLabel ?? t('common.actions.confirm')}
              variant={isDestructive ? 'danger' : 'primary'}
              isLoading={isLoading}
              onPress={onConfirm}
            />
            {alternativeAction && <Button variant="secondary" {...alternativeAction} />}
            <Button
              label={cancelLabel ?? t('common.actions.cancel')}
              variant="secondary"
              onPress={onClose}
            />
          </Stack>
        </ModalScrollView>
      </View>
    </BaseModal>
  );
};

const createStyles = ({ colors, radii, sizes }) =>
  StyleSheet.create({
    dialog: {
      flexShrink: 1,
      width: '90%',
      maxWidth: sizes.dialog,
      marginTop: spacing.xxxl,
      borderWidth: sizes.border,
      borderColor: colors.border,
      borderRadius: radii.lg,
      backgroundColor: colors.card,
    },
    content: { gap: spacing.xl, padding: spacing.xl },
    icon: { marginVertical: spacing.xs },
  });

export default ConfirmDialog;
