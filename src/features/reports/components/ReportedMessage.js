import { useTranslation } from 'react-i18next';

import { Banner, SkeletonBlock } from '../../../components';
import { useGetMessageQuery } from '../../messages/api';
import MessageQuote from './MessageQuote';

const SKELETON_HEIGHT = 68;

const ReportedMessage = ({ messageId }) => {
  const { t } = useTranslation();
  const { currentData: message, isError } = useGetMessageQuery({ messageId });

  if (message) {
    return <MessageQuote sender={message.sender} body={message.body} />;
  }
  return isError ? (
    <Banner tone="neutral" icon="message-alert-outline" message={t('reports.form.hasMessage')} />
  ) : (
    <SkeletonBlock height={SKELETON_HEIGHT} />
  );
};

export default ReportedMessage;
