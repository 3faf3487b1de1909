import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import useDownload from '../../../../api/useDownload';
import { ActionSheet, Button, Row, useFontScale } from '../../../../components';
import useOpenUrl from '../../../../services/useOpenUrl';
import { useCreateCalendarLinkMutation } from '../../../calendar/api';
import useRoomAction from '../../../messages/useRoomAction';
import { isEventActive } from '../../eventRules';
import { getHttpsHost } from '../../urls';

const MIN_BUTTON_WIDTH = 140;

const LinkButtons = ({ event }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const [addToCalendar, { isLoading }] = useDownload(useCreateCalendarLinkMutation);
  const [isChoosingStream, setIsChoosingStream] = useState(false);
  const { streamUrls, chatServerUrl } = event;
  const roomAction = useRoomAction(event);
  const buttonStyle = { flexGrow: 1, minWidth: MIN_BUTTON_WIDTH * useFontScale() };

  const openStream = (url) => navigation.navigate('Stream', { url });

  const buttons = [
    streamUrls.length > 0 && {
      label: t('events.detail.watchLive'),
      icon: 'play-circle-outline',
      onPress: () =>
        streamUrls.length > 1 ? setIsChoosingStream(true) : openStream(streamUrls[0]),
    },
    chatServerUrl && {
      label: t('events.detail.chatServer'),
      icon: 'forum-outline',
      onPress: () => openUrl(chatServerUrl),
    },
    roomAction,
    isEventActive(event) && {
      label: t('calendar.addToCalendar'),
      icon: 'calendar-plus',
      isLoading,
      onPress: () => addToCalendar({ eventId: event.id }),
    },
  ].filter(Boolean);

  return (
    buttons.length > 0 && (
      <Row wrap align="stretch">
        {buttons.map((button) => (
          <Button
            key={button.icon}
            variant="secondary"
            size="small"
            style={buttonStyle}
            {...button}
          />
        ))}
        <ActionSheet
          isVisible={isChoosingStream}
          onClose={() => setIsChoosingStream(false)}
          title={t('events.detail.watchLive')}
          actions={streamUrls.map((url, index) => ({
            label: t('events.detail.stream', { number: index + 1, host: getHttpsHost(url) }),
            description: url,
            icon: 'play-circle-outline',
            onPress: () => openStream(url),
          }))}
        />
      </Row>
    )
  );
};

export default LinkButtons;
