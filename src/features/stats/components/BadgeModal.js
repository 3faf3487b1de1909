import { useTranslation } from 'react-i18next';
import Animated, { ZoomIn } from 'react-native-reanimated';

import useAction from '../../../api/useAction';
import { BottomSheet, Button, Stack, Text } from '../../../components';
import useCurrentUser from '../../auth/useCurrentUser';
import { useSelectTitleMutation } from '../api';
import BadgeProgress from './BadgeProgress';
import BadgeRosette from './BadgeRosette';

const ROSETTE_SIZE = 128;

const BadgeModal = ({ badge, isVisible, onClose }) => {
  const { t } = useTranslation();
  const isShownAsTitle = useCurrentUser().titleCode === badge.code;
  const [selectTitle, { isLoading }] = useAction(useSelectTitleMutation);

  const toggleTitle = async () => {
    const { error } = await selectTitle({
      body: { titleCode: isShownAsTitle ? null : badge.code },
    });
    if (!error) {
      onClose();
    }
  };

  const titleButton = (
    <Button
      variant={isShownAsTitle ? 'secondary' : 'primary'}
      label={t(isShownAsTitle ? 'stats.achievements.hideTitle' : 'stats.achievements.showTitle')}
      isLoading={isLoading}
      onPress={toggleTitle}
    />
  );

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t(`stats.badges.${badge.code}`)}
      subtitle={t(`stats.requirements.${badge.counter}`, { count: badge.target })}
      footer={badge.grantsTitle && badge.earnedAt ? titleButton : null}
    >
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
    </BottomSheet>
  );
};

export default BadgeModal;
