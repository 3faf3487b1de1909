import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar, Fill, Row, Text, Touchable } from '../../../components';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '../../../theme';
import useCurrentUser from '../../auth/useCurrentUser';
import MessagesButton from '../../messages/components/MessagesButton';
import useUnreadMessageCount from '../../messages/useUnreadMessageCount';
import NotificationBell from '../../notifications/components/NotificationBell';

const getDayPeriod = (hour) => {
  if (hour < 5 || hour >= 18) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
};

const HomeHeader = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const unreadMessageCount = useUnreadMessageCount();

  return (
    <Row style={styles.header}>
      <Fill>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {t(`events.home.greetings.${getDayPeriod(new Date().getHours())}`)}
        </Text>
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {user.displayName}
        </Text>
      </Fill>
      {unreadMessageCount > 0 && <MessagesButton />}
      <NotificationBell />
      <Touchable
        role="button"
        aria-label={t('events.home.openProfile')}
        onPress={() => navigation.navigate('Profile')}
      >
        <Avatar name={user.displayName} avatarUrl={user.avatarUrl} size={sizes.touchTarget} />
      </Touchable>
    </Row>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
});

export default HomeHeader;
