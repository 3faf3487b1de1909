@font-face {
  font-family: Outfit-Regular;
  src: url('/__dev/assets/assets/fonts/Outfit-Regular.ttf');
}

@font-face {
  font-family: Outfit-Medium;
  src: url('/__dev/assets/assets/fonts/Outfit-Medium.ttf');
}

@font-face {
  font-family: Outfit-SemiBold;
  src: url('/__dev/assets/assets/fonts/Outfit-SemiBold.ttf');
}

@font-face {
  font-family: Outfit-Bold;
  src: url('/__dev/assets/assets/fonts/Outfit-Bold.ttf');
}

@font-face {
  font-family: Outfit-ExtraBold;
  src: url('/__dev/assets/assets/fonts/Outfit-ExtraBold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('/__dev/assets/node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

/* Outfit has no Japanese glyphs. A browser ignores a font file's weight when it picks a fallback. */
@font-face {
  font-family: Outfit-Regular;
  src: local('Hiragino Sans W3'), local('Noto Sans CJK JP'), local('Yu Gothic');
  unicode-range: U+3000-9FFF, U+FF00-FFEF;
}

@font-face {
  font-family: Outfit-Medium;
  src: local('Hiragino Sans W3'), local('Noto Sans CJK JP'), local('Yu Gothic');
  unicode-range: U+3000-9FFF, U+FF00-FFEF;
}

@font-face {
  font-family: Outfit-SemiBold;
  src: local('Hiragino Sans W6'), local('Noto Sans CJK JP Bold'), local('Yu Gothic Bold');
  unicode-range: U+3000-9FFF, U+FF00-FFEF;
}

@font-face {
  font-family: Outfit-Bold;
  src: local('Hiragino Sans W6'), local('Noto Sans CJK JP Bold'), local('Yu Gothic Bold');
  unicode-range: U+3000-9FFF, U+FF00-FFEF;
}

@font-face {
  font-family: Outfit-ExtraBold;
  src: local('Hiragino Sans W6'), local('Noto Sans CJK JP Bold'), local('Yu Gothic Bold');
  unicode-range: U+3000-9FFF, U+FF00-FFEF;
}
