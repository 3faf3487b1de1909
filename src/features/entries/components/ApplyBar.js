import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '../../../components';
import { acceptsApplications, isEventOrganizer } from '../../events/eventRules';
import useApplication from '../useApplication';
import ApplicationPrompts from './apply/ApplicationPrompts';
import ApplyButton from './apply/ApplyButton';
import OwnEntryPanel from './apply/OwnEntryPanel';

/** The main action of Event detail, for a Screen's `footer`. `event` may be a preview. */
const ApplyBar = ({ event }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const application = useApplication(event);
  const isOrganizer = isEventOrganizer(event);

  return (
    <>
      {event.myEntry && <OwnEntryPanel event={event} />}
      {!event.myEntry && !isOrganizer && <ApplyButton event={event} application={application} />}
      {isOrganizer && (
        <Row wrap>
          {!event.myEntry && acceptsApplications(event) && (
            <Button
              variant="secondary"
              label={t('entries.apply.asOrganizer')}
              isLoading={application.isLoading}
              onPress={application.startApplication}
              style={styles.secondaryButton}
            />
          )}

          <Button
            icon="view-dashboard-outline"
            label={t('dashboard.title')}
            onPress={() => navigation.navigate('Dashboard', { eventId: event.id }, { pop: true })}
            style={styles.mainButton}
          />
        </Row>
      )}
      <ApplicationPrompts application={application} />
    </>
  );
};

const styles = StyleSheet.create({ secondaryButton: { flexGrow: 1 }, mainButton: { flexGrow: 2 } });

export default ApplyBar;
