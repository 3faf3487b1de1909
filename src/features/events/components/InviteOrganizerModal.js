import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, Card, Text } from '../../../components';
import useSharing from '../../../services/useSharing';
import { formatDateTime } from '../../../utils/dates';
import { getEventTitle } from '../labels';

const InviteOrganizerModal = ({ event, invitation, isVisible, onClose }) => {
  const { t } = useTranslation();
  const { copyText, shareText } = useSharing();
  const { code, expiresAt } = invitation;
  const title = getEventTitle(event);

  const shareCode = () =>
    shareText({ title, text: t('events.organizers.shareText', { title, code }) });

  const copyCode = () => copyText(code, t('events.organizers.codeCopied'));

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('events.invitation.code')}
      subtitle={t('events.organizers.codeValidity', { date: formatDateTime(expiresAt) })}
      footer={
        <>
          <Button
            icon="share-variant-outline"
            label={t('common.actions.share')}
            onPress={shareCode}
          />
          <Button
            variant="secondary"
            icon="content-copy"
            label={t('common.actions.copy')}
            onPress={copyCode}
          />
        </>
      }
    >
      <Card isHighlighted>
        <Text
          selectable
          numberOfLines={1}
          adjustsFontSizeToFit
          variant="display"
          align="center"
          style={styles.code}
        >
          {code}
        </Text>
      </Card>
      <Text variant="bodySmall" color="textSecondary">
        {t('events.organizers.codeInstructions')}
      </Text>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  code: { letterSpacing: 2 },
});

export default InviteOrganizerModal;
