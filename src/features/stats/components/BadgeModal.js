import { useTranslation } from 'react-i18next';
import Animated, { ZoomIn } from 'react-native-reanimated';

import useAction from '../../../api/useAction';
import { BottomSheet, Button, Stack, Text } from '../../../components';
import useCurrentUser from '../../auth/useCurrentUser';
import { useSelectTitleMutation } from '../api';
import BadgeProgress from './BadgeProgress';
import BadgeRosette from './BadgeRosette';

const ROSETTE_SIZE = 128;

const TitleButton = ({ badgeCode, onSaved }) => {
  const { t } = useTranslation();
  const isShownAsTitle = useCurrentUser().titleCode === badgeCode;
  const [selectTitle, { isLoading }] = useAction(useSelectTitleMutation);

  const toggleTitle = async () => {
    const { error } = await selectTitle({ body: { titleCode: isShownAsTitle ? null : badgeCode } });
    if (!error) {
      onSaved();
    }
  };

  return (
    <Button
      variant={isShownAsTitle ? 'secondary' : 'primary'}
      label={t(isShownAsTitle ? 'stats.achievements.hideTitle' : 'stats.achievements.showTitle')}
      isLoading={isLoading}
      onPress={toggleTitle}
    />
  );
};

/** The sheet is closed while `badge` is undefined. */
const BadgeModal = ({ badge, onClose }) => {
  const { t } = useTranslation();

  return (
    <BottomSheet
      isVisible={Boolean(badge)}
      onClose={onClose}
      title={badge && t(`stats.badges.${badge.code}`)}
      subtitle={badge && t(`stats.requirements.${badge.counter}`, { count: badge.target })}
      footer={
        badge?.grantsTitle &&
        badge.earnedAt && <TitleButton badgeCode={badge.code} onSaved={onClose} />
      }
    >
      {badge && (
        <Stack align="center">
          <Animated.View entering={badge.earnedAt ? ZoomIn.springify() : undefined}>
            <BadgeRosette badge={badge} size={ROSETTE_SIZE} />
          </Animated.View>
          <BadgeProgress badge={badge} />
          {badge.grantsTitle && (
            <Text variant="bodySmall" color="textSecondary" align="center">
              {t('stats.achievements.grantsTitle')}
            </Text>
          )}
        </Stack>
      )}
    </BottomSheet>
  );
};

export default BadgeModal;
