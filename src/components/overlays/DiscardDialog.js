import { useTranslation } from 'react-i18next';

import ConfirmDialog from './ConfirmDialog';

/** Asks before unsaved input is lost. Takes the props of ConfirmDialog. */
const DiscardDialog = (dialogProps) => {
  const { t } = useTranslation();

  return (
    <ConfirmDialog
      isDestructive
      icon="delete-outline"
      title={t('components.discard.title')}
      message={t('components.discard.message')}
      confirmLabel={t('components.discard.confirm')}
      cancelLabel={t('components.discard.cancel')}
      {...dialogProps}
    />
  );
};

export default DiscardDialog;
