/** Each weight is its own font file, so styles set `fontFamily` and never `fontWeight`. */
export const fonts = {
  regular: 'Outfit-Regular',
  medium: 'Outfit-Medium',
  semiBold: 'Outfit-SemiBold',
  bold: 'Outfit-Bold',
  extraBold: 'Outfit-ExtraBold',
};

/** The largest multiple of its size to which text follows the system setting. */
export const MAX_FONT_SCALE = 2;

/** Headings grow less than body text, as the system's own do, so that their words stay whole. */
export const MAX_HEADING_FONT_SCALES = { display: 1.4, title: 1.5, heading: 1.7, subheading: 1.8 };

/** The limit for bars that do not scroll, which would otherwise leave no room for the content. */
export const MAX_BAR_FONT_SCALE = 1.4;

export const typography = {
  display: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  bodySmall: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: fonts.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
};
