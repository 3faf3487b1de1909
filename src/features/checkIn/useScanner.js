import { useCallback, useRef, useState } from 'react';
import { AccessibilityInfo, Vibration } from 'react-native';

import { joinDetails } from '../../utils/text';
import { getEntrantName } from '../entries/labels';
import { useCheckInEntrantMutation } from './api';
import { createScanFilter } from './createScanFilter';
import describeOutcome from './describeOutcome';

const SUCCESS_VIBRATION_MS = 60;
const REFUSAL_VIBRATION_PATTERN = [0, 120, 80, 120];

const signalOutcome = ({ tone, title, detail, entry }) => {
  Vibration.vibrate(tone === 'success' ? SUCCESS_VIBRATION_MS : REFUSAL_VIBRATION_PATTERN);
  AccessibilityInfo.announceForAccessibility(
    joinDetails([title, entry && getEntrantName(entry), detail]),
  );
};

/** `scan` is null or the latest `{token, outcome}`. It has no `outcome` while it is being sent. */
const useScanner = (eventId) => {
  const [checkInEntrant] = useCheckInEntrantMutation();
  const [isNewScan] = useState(createScanFilter);
  const [scan, setScan] = useState(null);
  const latestRequestRef = useRef(null);

  const sendToken = useCallback(
    async (token) => {
      const request = checkInEntrant({ eventId, body: { token } });
      latestRequestRef.current = request;
      setScan({ token });
      const outcome = describeOutcome(await request);
      // A slow response must not pass for the result of the next person's ticket.
      if (latestRequestRef.current === request) {
        setScan({ token, outcome });
        signalOutcome(outcome);
      }
    },
    [checkInEntrant, eventId],
  );

  const handleScan = useCallback(
    (value) => {
      if (isNewScan(value)) {
        sendToken(value);
      }
    },
    [isNewScan, sendToken],
  );

  return {
    scan,
    handleScan,
    retryScan: () => sendToken(scan.token),
    clearScan: () => setScan((latestScan) => (latestScan === scan ? null : latestScan)),
  };
};

export default useScanner;
