import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createFieldRules } from '../../../../api/formRules';
import { constraints } from '../../../../api/generated/constraints';
import useAction from '../../../../api/useAction';
import { Banner, Button, Card, ChipGroup, FormTextField } from '../../../../components';
import { useStartMatchMutation } from '../../api';
import { listStations } from '../../stations';
import useEventMatches from '../../useEventMatches';
import ResultRows from '../ResultRows';

const StartPanel = ({ match, competitorsBySide, onClose }) => {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { station: match.station ?? '' } });
  const [startMatch, { isLoading }] = useAction(useStartMatchMutation, {
    form,
    successMessage: t('scoring.start.success'),
  });
  const { rows } = useEventMatches(match.eventId);
  const { busyStations, freeStations } = listStations(
    rows.filter(({ id }) => id !== match.id).map((row) => row.match),
  );
  const typedStation = useWatch({ control: form.control, name: 'station' }).trim();
  const isStationBusy = busyStations.includes(typedStation);

  const handleSubmit = form.handleSubmit(async ({ station }) => {
    const body = { station: station.trim() || null };
    if (!(await startMatch({ matchId: match.id, body })).error) {
      onClose();
    }
  });

  return (
    <>
      <Card>
        <ResultRows competitorsBySide={competitorsBySide} result={match} />
      </Card>
      <FormTextField
        control={form.control}
        name="station"
        rules={createFieldRules(constraints.MatchStart.station)}
        label={t('scoring.start.station')}
        hint={isStationBusy ? undefined : t('scoring.start.hint')}
        placeholder={t('scoring.start.placeholder')}
        icon="monitor"
        enterKeyHint="go"
        onSubmitEditing={handleSubmit}
      />
      {isStationBusy && <Banner message={t('scoring.start.busy')} />}
      {freeStations.length > 0 && (
        <ChipGroup
          label={t('scoring.start.freeStations')}
          options={freeStations.map((station) => ({
            value: station,
            label: t('scoring.start.stationName', { station }),
          }))}
          value={typedStation}
          onChange={(station) => form.setValue('station', station)}
        />
      )}
      <Button
        icon="bullhorn-outline"
        label={t('scoring.start.submit')}
        isLoading={isLoading}
        onPress={handleSubmit}
      />
    </>
  );
};

export default StartPanel;
