import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../components';

const DiscardDialog = (dialogProps) => {
  const { t } = useTranslation();

  return (
    <ConfirmDialog
      isDestructive
      icon="delete-outline"
      message={t('reports.discard.message')}
      confirmLabel={t('reports.discard.confirm')}
      cancelLabel={t('reports.discard.cancel')}
      {...dialogProps}
    />
  );
};

export default DiscardDialog;
