export const CATEGORY_ICONS = {
  cheating: 'incognito',
  harassment: 'account-alert-outline',
  rules: 'gavel',
  other: 'flag-outline',
};

export const STATUS_TONES = {
  open: 'warning',
  reviewing: 'brand',
  resolved: 'success',
  dismissed: 'neutral',
};

export const getCategoryOptions = (t) =>
  Object.entries(CATEGORY_ICONS).map(([category, icon]) => ({
    value: category,
    label: t(`reports.categories.${category}`),
    icon,
  }));

export const getStatusOptions = (t) =>
  Object.keys(STATUS_TONES).map((status) => ({
    value: status,
    label: t(`reports.statuses.${status}`),
  }));
