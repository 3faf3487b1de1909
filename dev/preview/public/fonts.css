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
