@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url(/fonts/inter-latin-ext.woff2);
  unicode-range: U+100-2FF;
}
@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url(/fonts/inter-vietnamese.woff2);
  unicode-range: U+1EA0-1EF9;
}
@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url(/fonts/inter-latin.woff2);
  unicode-range: U+0-FF, U+2000-206F;
}
