import { useTranslation } from 'react-i18next';

import { EmptyState, QueryState, Screen, ScrollBody, Text } from '../../../components';
import { formatDateTime } from '../../../utils/dates';
import SelfCheckInButton from '../components/SelfCheckInButton';
import TicketCard, { TicketCardSkeleton } from '../components/TicketCard';
import useTicket from '../useTicket';

const getHintName = ({ entry, event }, windowState) => {
  if (entry.checkedIn) {
    return 'checkedIn';
  }
  return event.isOnsite && windowState !== 'closed' ? 'onsite' : windowState;
};

const TicketScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const { eventId } = route.params;
  const { query, ticket, windowState, canCheckInOnline } = useTicket(eventId);

  const renderTicket = () => (
    <ScrollBody onRefresh={query.refetch}>
      <TicketCard ticket={ticket} />
      <Text variant="bodySmall" color="textSecondary" align="center">
        {t(`checkIn.ticket.hints.${getHintName(ticket, windowState)}`, {
          dateTime: formatDateTime(ticket.checkInOpensAt),
        })}
      </Text>
    </ScrollBody>
  );

  const skeleton = (
    <ScrollBody>
      <TicketCardSkeleton />
    </ScrollBody>
  );
  const empty = (
    <EmptyState
      icon="ticket-confirmation"
      title={t('checkIn.ticket.emptyTitle')}
      message={t('checkIn.ticket.emptyMessage')}
      actionLabel={t('checkIn.ticket.viewEvent')}
      onAction={() => navigation.popTo('EventDetail', { eventId })}
    />
  );

  return (
    <Screen
      title={t('checkIn.ticket.title')}
      footer={canCheckInOnline && <SelfCheckInButton entryId={ticket.entry.id} />}
    >
      <QueryState
        query={query}
        skeleton={skeleton}
        isEmpty={() => !ticket}
        empty={query.isFetching ? skeleton : empty}
      >
        {renderTicket}
      </QueryState>
    </Screen>
  );
};

export default TicketScreen;
