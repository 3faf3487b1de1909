import { useTranslation } from 'react-i18next';

import { Avatar, Button, FormChoice, Stack } from '../../../components';

const MIN_SEARCHABLE_COUNT = 8;

/** `query` lists the report targets. `initialUserId` stays selectable when the list lacks it. */
const TargetField = ({ control, query, initialUserId }) => {
  const { t } = useTranslation();
  const targets = query.currentData?.items ?? [];
  const isInitialUserUnlisted =
    initialUserId && !targets.some(({ user }) => user.id === initialUserId);
  const options = [
    { value: null, label: t('reports.form.noTarget'), icon: 'trophy-outline' },
    isInitialUserUnlisted && {
      value: initialUserId,
      label: t('reports.form.selectedTarget'),
      icon: 'account-outline',
    },
    ...targets.map(({ user, isOrganizer }) => ({
      value: user.id,
      label: user.displayName,
      description: isOrganizer ? t('reports.form.organizer') : undefined,
      leading: <Avatar name={user.displayName} avatarUrl={user.avatarUrl} />,
    })),
  ].filter(Boolean);

  return (
    <Stack gap="xs">
      <FormChoice
        control={control}
        name="targetUserId"
        variant="select"
        icon="account-search-outline"
        label={t('reports.form.target')}
        options={options}
        isSearchable={options.length >= MIN_SEARCHABLE_COUNT}
      />
      {query.isError && !query.currentData && (
        <Button
          variant="text"
          size="small"
          icon="refresh"
          label={t('reports.form.reloadTargets')}
          onPress={query.refetch}
        />
      )}
    </Stack>
  );
};

export default TargetField;
