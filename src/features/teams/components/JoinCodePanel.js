import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Fill, IconButton, Row, Text } from '../../../components';
import useSharing from '../../../services/useSharing';
import { useStyles } from '../../../theme';

const formatJoinCode = (joinCode) => `${joinCode.slice(0, 4)}-${joinCode.slice(4)}`;

const JoinCodePanel = ({ event, team }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { copyText, shareText } = useSharing();
  const joinCode = formatJoinCode(team.joinCode);

  const copyCode = () => copyText(joinCode, t('teams.codeCopied'));

  const shareCode = () =>
    shareText({
      title: event.title,
      text: t('teams.invitation', { teamName: team.name, eventTitle: event.title, joinCode }),
      url: event.shareUrl,
    });

  return (
    <Row gap="xs" style={styles.panel}>
      <Fill>
        <Text variant="caption" color="textSecondary">
          {t('teams.joinCode')}
        </Text>
        <Text
          variant="heading"
          selectable
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.code}
        >
          {joinCode}
        </Text>
      </Fill>
      <IconButton icon="content-copy" label={t('teams.copyCode')} onPress={copyCode} />
      <IconButton
        icon="share-variant"
        variant="primary"
        label={t('teams.shareCode')}
        onPress={shareCode}
      />
    </Row>
  );
};

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    panel: { padding: spacing.md, borderRadius: radii.input, backgroundColor: colors.inset },
    code: { letterSpacing: 1.5 },
  });

export default JoinCodePanel;
