import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, IconTile, Row, StatusBadge, Text, useIsLargeText } from '../../../components';
import { spacing } from '../../../theme';
import { isTableFormat } from '../../bracket/rounds';

const getFormatShortcut = (format) => {
  if (format === 'meetup') {
    return { name: 'tables', icon: 'table-furniture', routeName: 'Groups' };
  }
  return isTableFormat(format)
    ? { name: 'standings', icon: 'table', routeName: 'Bracket' }
    : { name: 'bracket', icon: 'tournament', routeName: 'Bracket' };
};

const ShortcutRow = ({ event, dashboard }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const shortcuts = [
    { name: 'checkIn', icon: 'qrcode-scan', routeName: 'CheckIn' },
    { name: 'players', icon: 'account-group', routeName: 'Participants' },
    getFormatShortcut(event.format),
    {
      name: 'reports',
      icon: 'flag-outline',
      routeName: 'Reports',
      badgeCount: dashboard.openReportCount,
    },
  ];

  const renderShortcut = ({ name, icon, routeName, badgeCount }) => {
    const title = t(`dashboard.shortcuts.${name}`);
    return (
      <Card
        key={name}
        label={badgeCount ? t('dashboard.openReports', { total: badgeCount }) : title}
        isPadded={false}
        onPress={() => navigation.navigate(routeName, { eventId: event.id })}
        style={[styles.shortcut, isLargeText && styles.halfWidth]}
      >
        <IconTile icon={icon} />
        <Text variant="captionStrong" align="center" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
        {badgeCount > 0 && <StatusBadge tone="error" label={badgeCount} style={styles.badge} />}
      </Card>
    );
  };

  return (
    <Row align="stretch" wrap={isLargeText}>
      {shortcuts.map(renderShortcut)}
    </Row>
  );
};

const styles = StyleSheet.create({
  shortcut: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.md,
  },
  halfWidth: { flexBasis: '40%' },
  badge: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});

export default ShortcutRow;
