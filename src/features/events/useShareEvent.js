import { useTranslation } from 'react-i18next';

import { useToast } from '../../components';
import { useServices } from '../../services/ServicesContext';
import { formatDateTime } from '../../utils/dates';
import { formatTimeZone } from './labels';

/** `shareEvent` shares an invitation, or `text` (a result, for example) with the event's link. */
const useShareEvent = (event) => {
  const { t } = useTranslation();
  const { clipboard, share } = useServices();
  const { showToast, showError } = useToast();

  const describeEvent = () =>
    t('events.share.text', {
      title: event.title,
      game: event.gameTitle,
      date: formatDateTime(event.startAt, event.timeZone),
      zone: formatTimeZone(event.timeZone),
    });

  const shareEvent = (text = describeEvent()) =>
    share.shareText({ title: event.title, text, url: event.shareUrl }).catch(showError);

  const copyLink = async () => {
    await clipboard.copyText(event.shareUrl);
    showToast(t('events.share.copied'));
  };

  return { shareEvent, copyLink };
};

export default useShareEvent;
