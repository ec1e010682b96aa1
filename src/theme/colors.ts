export type ColorScheme = "light" | "dark";

/** The meaning of a tinted element, such as a pill, an icon tile or a banner. */
export type Tone = "accent" | "success" | "warning" | "danger" | "info" | "neutral";

export interface ToneColors {
  text: string;
  tint: string;
}

const lightColors = {
  background: "#F2F2F7",
  surface: "#FFFFFF",
  input: "#F3F1EC",
  text: "#1C1917",
  textSecondary: "#67615D",
  placeholder: "#746D68",
  divider: "#E7E5E4",
  scrollEdge: "rgba(41, 30, 24, 0.12)",
  controlOutline: "#8C8580",
  switchThumb: "#FFFFFF",
  primary: "#C84E00",
  onPrimary: "#FFFFFF",
  progress: "#F07F1E",
  badge: "#E11D48",
  onBadge: "#FFFFFF",
  tabBar: "#453B39",
  tabIdle: "#C9C2BF",
  tabSelected: "#FFFFFF",
  tabIndicator: "rgba(255, 255, 255, 0.2)",
  calendarLow: "#FDEBDC",
  calendarMedium: "#FBD5B2",
  calendarHigh: "#F9BC86",
  clockOffStart: "#E8690B",
  clockOffEnd: "#C84E00",
  clockWorkingStart: "#5A4D49",
  clockWorkingEnd: "#332B29",
  onClock: "#FFFFFF",
  glow: "#F3B07A",
  scrim: "rgba(28, 25, 23, 0.45)",
  shadow: "rgba(41, 30, 24, 0.22)",
};

export type Colors = typeof lightColors;

const darkColors: Colors = {
  ...lightColors,
  background: "#141210",
  surface: "#1F1C1A",
  input: "#2A2623",
  text: "#FAFAF9",
  textSecondary: "#A8A29E",
  placeholder: "#9B948F",
  divider: "#3F3A36",
  scrollEdge: "rgba(255, 255, 255, 0.14)",
  controlOutline: "#7A736E",
  primary: "#F58A2E",
  onPrimary: "#1C1917",
  progress: "#F58A2E",
  tabBar: "#332D2A",
  calendarLow: "#3F2A19",
  calendarMedium: "#623615",
  calendarHigh: "#8A4412",
  clockWorkingStart: "#76665F",
  clockWorkingEnd: "#4D423E",
  glow: "#C86800",
  scrim: "rgba(0, 0, 0, 0.65)",
  shadow: "rgba(0, 0, 0, 0.45)",
};

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  tones: Record<Tone, ToneColors>;
  glowOpacity: { top: number; bottom: number };
}

export const themes: Record<ColorScheme, Theme> = {
  light: {
    scheme: "light",
    colors: lightColors,
    tones: {
      accent: { text: "#A34200", tint: "#FDEBDC" },
      success: { text: "#047857", tint: "#E3F6EC" },
      warning: { text: "#8A5A00", tint: "#FEF3C7" },
      danger: { text: "#BE123C", tint: "#FFE9EC" },
      info: { text: "#1D4ED8", tint: "#E5EDFF" },
      neutral: { text: lightColors.textSecondary, tint: lightColors.input },
    },
    glowOpacity: { top: 0.36, bottom: 0.16 },
  },
  dark: {
    scheme: "dark",
    colors: darkColors,
    tones: {
      accent: { text: "#FF9A47", tint: "#3F2A19" },
      success: { text: "#34D399", tint: "#17332A" },
      warning: { text: "#FBBF24", tint: "#3A2E14" },
      danger: { text: "#FDA4AF", tint: "#421D24" },
      info: { text: "#93B4FF", tint: "#1E2A45" },
      neutral: { text: darkColors.textSecondary, tint: darkColors.input },
    },
    glowOpacity: { top: 0.24, bottom: 0.1 },
  },
};

/** The logo's colours, which are the same in both schemes. */
export const brandColors = { gradientStart: "#F58A2E", gradientEnd: "#C84E00", mark: "#FFFFFF" };
