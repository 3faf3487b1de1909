/** In the order that the editor offers them. */
export const FORMAT_ICONS = {
  single_elim: 'tournament',
  league: 'table',
  meetup: 'account-group',
  double_elim: 'source-merge',
  swiss: 'swap-vertical',
};
