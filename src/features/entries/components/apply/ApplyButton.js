import { useTranslation } from 'react-i18next';

import { Banner, Button, Text } from '../../../../components';
import { MAX_BAR_FONT_SCALE } from '../../../../theme';
import {
  acceptsApplications,
  isEventActive,
  isEventFull,
  isTeamEvent,
} from '../../../events/eventRules';

const getHintName = (event) => {
  if (isEventFull(event)) {
    return 'full';
  }
  return isTeamEvent(event) ? 'team' : null;
};

const ApplyButton = ({ event, application }) => {
  const { t } = useTranslation();
  const hintName = getHintName(event);

  if (!acceptsApplications(event)) {
    const reason = isEventActive(event) ? 'generated' : event.status;
    return (
      <Banner tone="neutral" icon="lock-outline" message={t(`entries.apply.closed.${reason}`)} />
    );
  }
  return (
    <>
      {Boolean(hintName) && (
        <Text
          variant="caption"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {t(`entries.apply.hints.${hintName}`, { teamSize: event.teamSize })}
        </Text>
      )}
      <Button
        label={t('entries.apply.action')}
        icon={event.role === 'preview' ? 'lock-outline' : undefined}
        isLoading={application.isLoading}
        onPress={application.startApplication}
      />
    </>
  );
};

export default ApplyButton;
