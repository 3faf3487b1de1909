@font-face {
  font-family: Outfit;
  src: url(fonts/Outfit-Regular.ttf);
  font-display: swap;
}
@font-face {
  font-family: Outfit;
  font-weight: 700;
  src: url(fonts/Outfit-Bold.ttf);
  font-display: swap;
}
