import useAction from '../../api/useAction';
import useOpenUrl from '../events/useOpenUrl';
import { useCreateCalendarLinkMutation } from './api';

/** Opens the event's iCalendar file in the browser, which passes it to a calendar app. */
const useAddToCalendar = (event) => {
  const openUrl = useOpenUrl();
  const [createCalendarLink, { isLoading }] = useAction(useCreateCalendarLinkMutation);

  const addToCalendar = async () => {
    const { data, error } = await createCalendarLink({ eventId: event.id });
    if (!error) {
      await openUrl(data.url);
    }
  };

  return { addToCalendar, isLoading };
};

export default useAddToCalendar;
