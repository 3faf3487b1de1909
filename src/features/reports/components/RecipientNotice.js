import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components';

/** Says who will read the report about the selected target. */
const RecipientNotice = ({ control, targets = [] }) => {
  const { t } = useTranslation();
  const targetUserId = useWatch({ control, name: 'targetUserId' });
  const target = targets.find(({ user }) => user.id === targetUserId);

  if (target?.isForOperator) {
    return (
      <Banner
        tone="brand"
        icon="email-fast-outline"
        message={t('reports.form.operatorNotice', { name: target.user.displayName })}
      />
    );
  }
  return (
    <Banner
      tone="neutral"
      icon="shield-lock-outline"
      message={targetUserId ? t('reports.form.targetNotice') : t('reports.form.eventNotice')}
    />
  );
};

export default RecipientNotice;
