import { coverGradients } from '../../theme';

const GENRE_STYLES = {
  fighting: { icon: 'sword-cross', gradient: coverGradients.violet },
  shooter: { icon: 'target', gradient: coverGradients.teal },
  moba: { icon: 'shield-sword', gradient: coverGradients.blue },
  sports: { icon: 'soccer', gradient: coverGradients.green },
  racing: { icon: 'flag-checkered', gradient: coverGradients.crimson },
  card: { icon: 'cards', gradient: coverGradients.magenta },
  board: { icon: 'dice-multiple', gradient: coverGradients.amber },
  strategy: { icon: 'chess-rook', gradient: coverGradients.green },
  puzzle: { icon: 'puzzle', gradient: coverGradients.teal },
  other: { icon: 'gamepad-variant', gradient: coverGradients.slate },
};

export const getGenreStyle = (genre) => GENRE_STYLES[genre] ?? GENRE_STYLES.other;
