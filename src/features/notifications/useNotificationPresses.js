import { useEffect, useState } from 'react';

import { useServices } from '../../services/ServicesContext';
import { parseDeviceData } from './describeNotification';
import useOpenNotification from './useOpenNotification';

/** Opens the screen of each OS notification that the user taps. */
const useNotificationPresses = () => {
  const { notifications } = useServices();
  const openNotification = useOpenNotification();
  // The press that launched the app arrives before the navigator has mounted. Passing it through
  // state defers it to the next commit.
  const [pressedNotification, setPressedNotification] = useState(null);

  useEffect(
    () => notifications.onPress((data) => setPressedNotification(parseDeviceData(data))),
    [notifications],
  );

  useEffect(() => {
    if (pressedNotification) {
      openNotification(pressedNotification);
    }
  }, [pressedNotification, openNotification]);
};

export default useNotificationPresses;
