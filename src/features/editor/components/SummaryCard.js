import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../../components';
import { formatDateRange } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { findGame } from '../../events/catalog';
import EventCover from '../../events/components/EventCover';
import { getEventTitle } from '../../events/labels';
import useCatalog from '../../events/useCatalog';
import { findStepIndex } from '../steps';

const COVER_SIZE = 40;

/** What is about to be published. Each row opens the step that edits it. */
const SummaryCard = ({ onOpenStep }) => {
  const { t } = useTranslation();
  const { games } = useCatalog();
  const values = useWatch();
  const { gameTitle, format, startAt, endAt, timeZone, isOnsite, venue, recurrence } = values;

  return (
    <ListGroup>
      <ListRow
        leading={<EventCover event={findGame(games, gameTitle) ?? {}} size={COVER_SIZE} />}
        title={getEventTitle(values)}
        subtitle={joinDetails([gameTitle, t(`events.formats.${format}`)])}
        onPress={() => onOpenStep(findStepIndex(['title']))}
      />
      <ListRow
        icon="calendar-clock"
        title={
          startAt && endAt ? formatDateRange(startAt, endAt, timeZone) : t('events.card.noDate')
        }
        subtitle={joinDetails([
          isOnsite ? venue || t('events.detail.onsite') : t('events.detail.online'),
          recurrence !== 'none' && t(`events.detail.recurrences.${recurrence}`),
        ])}
        onPress={() => onOpenStep(findStepIndex(['startAt']))}
      />
    </ListGroup>
  );
};

export default SummaryCard;
