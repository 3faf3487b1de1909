import { useTranslation } from 'react-i18next';

import useSharing from '../../services/useSharing';
import { formatDateTime } from '../../utils/dates';
import { formatTimeZone } from './labels';

/** `shareEvent` shares an invitation, or `text` (a result, for example) with the event's link. */
const useShareEvent = (event) => {
  const { t } = useTranslation();
  const { copyText, shareText } = useSharing();

  const describeEvent = () =>
    t('events.share.text', {
      title: event.title,
      game: event.gameTitle,
      date: formatDateTime(event.startAt, event.timeZone),
      zone: formatTimeZone(event.timeZone),
    });

  const shareEvent = (text = describeEvent()) =>
    shareText({ title: event.title, text, url: event.shareUrl });

  const copyLink = () => copyText(event.shareUrl, t('events.share.copied'));

  return { shareEvent, copyLink };
};

export default useShareEvent;
