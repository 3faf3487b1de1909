import { useTranslation } from 'react-i18next';

import useAction from '../../../../api/useAction';
import { ConfirmDialog } from '../../../../components';
import { getDisplayName } from '../../../../utils/displayName';
import { useUpdateCompetitorMutation } from '../../../scoring/api';

/** Open while `competitor` is set. */
const DropDialog = ({ eventId, competitor, onClose }) => {
  const { t } = useTranslation();
  const name = competitor ? getDisplayName(competitor, t) : '';
  const [updateCompetitor, { isLoading }] = useAction(useUpdateCompetitorMutation, {
    successMessage: t('bracket.drop.done', { name }),
  });

  const dropCompetitor = async () => {
    await updateCompetitor({ eventId, entryId: competitor.entryId, body: { status: 'withdrawn' } });
    onClose();
  };

  return (
    <ConfirmDialog
      isVisible={Boolean(competitor)}
      isDestructive
      icon="exit-run"
      title={t('scoring.competitor.withdrawn.title', { name })}
      message={t('scoring.competitor.withdrawn.message', { name })}
      confirmLabel={t('scoring.competitor.withdrawn.confirm')}
      isLoading={isLoading}
      onConfirm={dropCompetitor}
      onClose={onClose}
    />
  );
};

export default DropDialog;
