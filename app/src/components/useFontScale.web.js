export const useFontScale = () =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
