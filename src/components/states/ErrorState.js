import { useTranslation } from 'react-i18next';
import { getErrorMessage, isAccessError } from '../../api/errors';
import useIsOnline from '../../store/useIsOnline';
import EmptyState from './EmptyState';

const ErrorState = ({ error, onRetry, ...stateProps }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (isAccessError(error)) {
    return (
      <EmptyState
        icon="eye-off-outline"
        tone="neutral"
        title={t('components.unavailable')}
        message={getErrorMessage(error)}
        {...stateProps}
      />
    );
  }
  return (
    <EmptyState
      icon={isOnline ? 'alert-circle-outline' : 'cloud-off-outline'}
      tone={isOnline ? 'error' : 'warning'}
      title={isOnline ? t('components.loadFailed') : t('components.notSavedTitle')}
      message={isOnline ? getErrorMessage(error) : t('components.notSavedMessage')}
      actionLabel={onRetry && t('common.actions.retry')}
      actionIcon="refresh"
      onAction={() => onRetry()}
      {...stateProps}
    />
  );
};

export default ErrorState;
