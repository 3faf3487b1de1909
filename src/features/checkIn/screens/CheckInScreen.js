import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SkeletonList, Stack } from '../../../components';
import { useAllEntries } from '../../entries/api';
import { ENTRY_FILTERS } from '../../entries/entryRules';
import OrganizerOnlyScreen from '../../events/components/OrganizerOnlyScreen';
import NameSearchView from '../components/NameSearchView';
import ScannerView from '../components/ScannerView';
import useCameraPermission from '../useCameraPermission';

const ScannerSkeleton = () => (
  <Stack gap="sm">
    <SkeletonList variant="block" count={1} height={320} isPadded />
    <SkeletonList variant="block" count={1} height={72} isPadded />
  </Stack>
);

const CheckIn = ({ event }) => {
  const { t } = useTranslation();
  const list = useAllEntries(event.id);
  const permission = useCameraPermission();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isSearching, setIsSearching] = useState(false);
  const cameraState = hasCameraFailed ? 'failed' : permission;
  const canScan = cameraState === null || cameraState === 'granted';
  const subtitle = list.currentData
    ? t('dashboard.steps.check_in.caption', {
        value: list.items.filter(ENTRY_FILTERS.checkedIn).length,
        max: list.items.filter(ENTRY_FILTERS.approved).length,
      })
    : event.title;

  const openScanner = () => {
    setHasCameraFailed(false);
    setIsSearching(false);
  };

  return canScan && !isSearching ? (
    <ScannerView
      eventId={event.id}
      subtitle={subtitle}
      hasCamera={cameraState === 'granted'}
      onCameraError={() => setHasCameraFailed(true)}
      onSearch={() => setIsSearching(true)}
    />
  ) : (
    <NameSearchView
      eventId={event.id}
      subtitle={subtitle}
      list={list}
      cameraProblem={canScan ? null : cameraState}
      onScan={openScanner}
    />
  );
};

const CheckInScreen = ({ route }) => {
  const { t } = useTranslation();

  return (
    <OrganizerOnlyScreen
      eventId={route.params.eventId}
      title={t('checkIn.title')}
      skeleton={<ScannerSkeleton />}
    >
      {(event) => <CheckIn event={event} />}
    </OrganizerOnlyScreen>
  );
};

export default CheckInScreen;
