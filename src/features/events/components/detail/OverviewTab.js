import { useTranslation } from 'react-i18next';

import { Banner, SectionHeader, Stack, Text } from '../../../../components';
import OverlapWarning from '../../../calendar/components/OverlapWarning';
import CapacityCard from './CapacityCard';
import LinkButtons from './LinkButtons';
import OrganizerList from './OrganizerList';
import PrizeList from './PrizeList';
import ScheduleRows from './ScheduleRows';

const STATUS_BANNERS = {
  draft: { tone: 'neutral', icon: 'pencil-outline' },
  cancelled: { tone: 'error', icon: 'calendar-remove-outline' },
};

const OverviewTab = ({ event, onSelectTab }) => {
  const { t } = useTranslation();
  const statusBanner = STATUS_BANNERS[event.status];
  const notices = (
    <>
      {statusBanner && (
        <Banner {...statusBanner} message={t(`events.detail.banners.${event.status}`)} />
      )}
      <OverlapWarning event={event} />
    </>
  );

  if (event.role === 'preview') {
    return (
      <>
        {notices}
        <ScheduleRows event={event} />
        <Banner
          tone="brand"
          icon="lock-outline"
          title={t('events.visibilities.invite')}
          message={t('events.detail.inviteNotice')}
        />
        <OrganizerList event={event} />
      </>
    );
  }
  return (
    <>
      {notices}
      <ScheduleRows event={event} />
      {Boolean(event.maxParticipants) && (
        <CapacityCard event={event} onPress={() => onSelectTab('players')} />
      )}
      {event.hasPublicResults && (
        <Banner tone="neutral" icon="earth" message={t('events.detail.publicResults')} />
      )}
      {event.rewards.length > 0 && <PrizeList event={event} />}
      <LinkButtons event={event} />
      {Boolean(event.description) && (
        <Stack gap="sm">
          <SectionHeader title={t('events.detail.about')} />
          <Text selectable>{event.description}</Text>
        </Stack>
      )}
      <OrganizerList event={event} />
    </>
  );
};

export default OverviewTab;
