import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createFieldRules } from '../../../../api/formRules';
import { constraints } from '../../../../api/generated/constraints';
import useAction from '../../../../api/useAction';
import { Button, Card, FormTextField } from '../../../../components';
import { useStartMatchMutation } from '../../api';
import ResultRows from '../ResultRows';

const StartPanel = ({ match, competitorsBySide, onClose }) => {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { station: match.station ?? '' } });
  const [startMatch, { isLoading }] = useAction(useStartMatchMutation, {
    form,
    successMessage: t('scoring.start.success'),
  });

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
        hint={t('scoring.start.hint')}
        icon="monitor"
        enterKeyHint="go"
        onSubmitEditing={handleSubmit}
      />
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
