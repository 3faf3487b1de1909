import { getGroupName } from '../bracket/names';

/** A meetup's groups are tables. */
export const getGroupKind = (event) => (event?.format === 'meetup' ? 'table' : 'group');

export const getSectionName = (group, kind, t) => {
  if (!group) {
    return t('groups.ungrouped');
  }
  return kind === 'table'
    ? t('groups.tableName', { name: group.name })
    : getGroupName({ kind, name: group.name }, t);
};
