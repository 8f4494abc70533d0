@font-face {
  font-family: Inter-Regular;
  src: url('../../mobile/src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../mobile/src/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../mobile/src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../mobile/src/assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  display: flex;
  width: 100%;
  height: 100%;
  margin: 0;
  overflow: hidden;
}

/* A phone draws no focus ring around an input, and its multiline inputs grow with their text. */
input,
textarea {
  outline: none;
}
textarea {
  field-sizing: content;
}
* {
  scrollbar-width: none;
}

/* react-native-web's Switch ignores thumbColor while it is on. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}
