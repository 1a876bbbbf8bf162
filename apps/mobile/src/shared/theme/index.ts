export { AppThemeProvider } from "./AppThemeProvider";
export { DISABLED_OPACITY, PRESSED_OPACITY, radius, sizes, spacing } from "./metrics";
export { fixedColors, type Tone } from "./palettes";
export { STATUS_APPEARANCE, type IconName } from "./statusAppearance";
export { darkTheme, lightTheme, useAppTheme } from "./themes";
export { MONOSPACE_FONT, typography, type TextVariant } from "./typography";
