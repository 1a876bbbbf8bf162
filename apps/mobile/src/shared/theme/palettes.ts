export const TONES = [
  "neutral",
  "primary",
  "info",
  "warning",
  "success",
  "error",
  "accent",
] as const;

export type Tone = (typeof TONES)[number];

interface ToneColors {
  /** Text and icons, on `tint` or on a surface. */
  text: string;
  tint: string;
  /** A fill under white text in both schemes, such as a map pin. */
  solid: string;
}

export interface Palette {
  colors: {
    background: string;
    /** The circle in the top right corner of a screen. */
    backgroundAccent: string;
    surface: string;
    surfaceVariant: string;
    onSurface: string;
    onSurfaceVariant: string;
    outlineVariant: string;
    primary: string;
    onPrimary: string;
    onError: string;
    /** Toasts. */
    inverseSurface: string;
    inverseOnSurface: string;
    inversePrimary: string;
    progressFailed: string;
    scrim: string;
  };
  tones: Record<Tone, ToneColors>;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; bar: string; floating: string };
}

export const lightPalette: Palette = {
  colors: {
    background: "#edf4f3",
    backgroundAccent: "#d6f9f1",
    surface: "#ffffff",
    surfaceVariant: "#f2f7f6",
    onSurface: "#0f172a",
    onSurfaceVariant: "#526175",
    outlineVariant: "#dbe5e3",
    primary: "#0f766e",
    onPrimary: "#ffffff",
    onError: "#ffffff",
    inverseSurface: "#0f172a",
    inverseOnSurface: "#ffffff",
    inversePrimary: "#5eead4",
    progressFailed: "#dc2626",
    scrim: "rgba(15, 23, 42, 0.5)",
  },
  tones: {
    neutral: { text: "#526175", tint: "#f2f7f6", solid: "#526175" },
    primary: { text: "#115e59", tint: "#ccfbf1", solid: "#0f766e" },
    info: { text: "#1d4ed8", tint: "#dbeafe", solid: "#1d4ed8" },
    warning: { text: "#92400e", tint: "#fef3c7", solid: "#b45309" },
    success: { text: "#166534", tint: "#dcfce7", solid: "#15803d" },
    error: { text: "#b91c1c", tint: "#fee2e2", solid: "#b91c1c" },
    accent: { text: "#6d28d9", tint: "#ede9fe", solid: "#6d28d9" },
  },
  shadows: {
    card: "0 6px 16px rgba(15, 23, 42, 0.07)",
    bar: "0 -4px 16px rgba(15, 23, 42, 0.08)",
    floating: "0 10px 24px rgba(15, 23, 42, 0.22)",
  },
};

export const darkPalette: Palette = {
  colors: {
    background: "#0a1514",
    backgroundAccent: "#103d3a",
    surface: "#142322",
    surfaceVariant: "#1c302e",
    onSurface: "#e8f3f1",
    onSurfaceVariant: "#9db4b0",
    outlineVariant: "#29403d",
    primary: "#2dd4bf",
    onPrimary: "#042f2e",
    onError: "#450a0a",
    inverseSurface: "#e8f3f1",
    inverseOnSurface: "#0a1514",
    inversePrimary: "#115e59",
    progressFailed: "#f87171",
    scrim: "rgba(0, 0, 0, 0.6)",
  },
  tones: {
    neutral: { ...lightPalette.tones.neutral, text: "#9db4b0", tint: "#1c302e" },
    primary: { ...lightPalette.tones.primary, text: "#99f6e4", tint: "#134e4a" },
    info: { ...lightPalette.tones.info, text: "#93c5fd", tint: "#1b3158" },
    warning: { ...lightPalette.tones.warning, text: "#fcd34d", tint: "#4a3410" },
    success: { ...lightPalette.tones.success, text: "#86efac", tint: "#14432a" },
    error: { ...lightPalette.tones.error, text: "#fca5a5", tint: "#521b1b" },
    accent: { ...lightPalette.tones.accent, text: "#c4b5fd", tint: "#35255e" },
  },
  shadows: {
    card: "0 6px 16px rgba(0, 0, 0, 0.25)",
    bar: "0 -4px 16px rgba(0, 0, 0, 0.3)",
    floating: "0 10px 24px rgba(0, 0, 0, 0.5)",
  },
};

/** Colours that are the same in both schemes: the brand, and whatever covers a camera, photo or map. */
export const fixedColors = {
  brand: "#0f766e",
  brandHighlight: "#5eead4",
  /** Text and icons on a tone's `solid`, on `brand` and on `operatorMarker`. */
  onSolid: "#ffffff",
  operatorMarker: "#0f172a",
  camera: "#000000",
  onCamera: "#ffffff",
  cameraOverlay: "rgba(15, 23, 42, 0.55)",
  cameraFrame: "#5eead4",
} as const;
