import moment from 'moment';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components';
import { formatDateRange } from '../../../utils/dates';
import { isEventActive } from '../../events/eventRules';
import { describeOverlaps } from '../describeOverlaps';
import { listOverlappingEvents } from '../schedule';
import useCalendarEvents from '../useCalendarEvents';

const OverlapWarning = ({ event, style }) => {
  const { t } = useTranslation();
  const { events } = useCalendarEvents();
  const isActive = isEventActive(event) && moment().isBefore(event.endAt);
  const overlappingEvents = isActive ? listOverlappingEvents(event, events) : [];

  return (
    overlappingEvents.length > 0 && (
      <Banner
        icon="calendar-alert"
        title={describeOverlaps(overlappingEvents, t)}
        message={formatDateRange(overlappingEvents[0].startAt, overlappingEvents[0].endAt)}
        style={style}
      />
    )
  );
};

export default OverlapWarning;
