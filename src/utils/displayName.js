/** The server names a deleted user in English, so the app translates that name itself. */
export const getDisplayName = ({ displayName, isDeleted }, t) =>
  isDeleted ? t('common.deletedUser') : displayName;
