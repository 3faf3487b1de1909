import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/ServicesContext';
import useCalendarEvents from '../calendar/useCalendarEvents';
import { useGetNotificationPermissionQuery, useRequestNotificationPermissionMutation } from './api';
import { planReminders, reconcileReminders } from './reminders';
import useAreRemindersMuted from './useAreRemindersMuted';
import useSignOutEffect from './useSignOutEffect';

/** Keeps the phone's scheduled reminders equal to those that the user's calendar calls for. */
const useReminderSync = () => {
  const { t } = useTranslation();
  const { notifications, crashReports } = useServices();
  const { events, query } = useCalendarEvents();
  const { data: permission } = useGetNotificationPermissionQuery();
  const [requestPermission, { isUninitialized: canRequestPermission }] =
    useRequestNotificationPermissionMutation();
  const areRemindersMuted = useAreRemindersMuted();
  const lastTaskRef = useRef(Promise.resolve());

  // Tasks run one at a time, so an earlier one cannot restore what a later one cancelled.
  const enqueueTask = useCallback(
    (task) => {
      lastTaskRef.current = lastTaskRef.current.then(task).catch(crashReports.reportError);
    },
    [crashReports],
  );

  const isCalendarLoaded = query.currentData !== undefined && !query.hasNextPage;
  const syncedAt = query.fulfilledTimeStamp;

  useEffect(() => {
    if (!isCalendarLoaded || !permission) {
      return;
    }
    const reminders = areRemindersMuted ? [] : planReminders(events, t);
    if (permission.status === 'undetermined' && reminders.length > 0 && canRequestPermission) {
      requestPermission();
    }
    enqueueTask(() =>
      reconcileReminders(notifications, permission.status === 'granted' ? reminders : []),
    );
  }, [
    areRemindersMuted,
    canRequestPermission,
    enqueueTask,
    events,
    isCalendarLoaded,
    notifications,
    permission,
    requestPermission,
    syncedAt,
    t,
  ]);

  useSignOutEffect(
    useCallback(() => enqueueTask(notifications.cancelAll), [enqueueTask, notifications]),
  );
};

export default useReminderSync;
