import { Platform, type TextStyle } from "react-native";

export const MONOSPACE_FONT = Platform.select({ ios: "Menlo", default: "monospace" });

export const typography = {
  display: { fontSize: 30, lineHeight: 36, fontWeight: "800" },
  title: { fontSize: 24, lineHeight: 29, fontWeight: "800" },
  count: { fontSize: 22, lineHeight: 28, fontWeight: "800" },
  heading: { fontSize: 20, lineHeight: 25, fontWeight: "800" },
  rowTitle: { fontSize: 16, lineHeight: 20, fontWeight: "700" },
  input: { fontSize: 16, lineHeight: 21, fontWeight: "400" },
  body: { fontSize: 15, lineHeight: 21, fontWeight: "400" },
  bodyStrong: { fontSize: 15, lineHeight: 19, fontWeight: "700" },
  callout: { fontSize: 14, lineHeight: 19, fontWeight: "600" },
  calloutStrong: { fontSize: 14, lineHeight: 18, fontWeight: "700" },
  secondary: { fontSize: 13, lineHeight: 17, fontWeight: "400" },
  secondaryStrong: { fontSize: 13, lineHeight: 17, fontWeight: "700" },
  label: { fontSize: 13, lineHeight: 17, fontWeight: "600" },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: "700" },
  eyebrow: {
    fontSize: 12,
    lineHeight: 15,
    fontWeight: "800",
    letterSpacing: 0.7,
    textTransform: "uppercase",
  },
  monoSmall: { fontFamily: MONOSPACE_FONT, fontSize: 16, lineHeight: 21, fontWeight: "600" },
  mono: { fontFamily: MONOSPACE_FONT, fontSize: 19, lineHeight: 24, fontWeight: "600" },
  monoLarge: { fontFamily: MONOSPACE_FONT, fontSize: 25, lineHeight: 32, fontWeight: "600" },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
