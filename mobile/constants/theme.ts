import type { TextStyle } from "react-native";

const LIGHT = {
  background: "#F9FAFB",
  card: "#FFFFFF",
  inset: "#F1F3F7",
  border: "#E5E7EB",
  text: "#111827",
  muted: "#59616F",
  primary: "#1D56D8",
  secondary: "#6D28D9",
  success: "#13733A",
  warning: "#9A4A08",
  danger: "#C01C1C",
};

export type Colors = typeof LIGHT;

const DARK: Colors = {
  background: "#0F172A",
  card: "#1E293B",
  inset: "#2A374D",
  border: "#334155",
  text: "#F8FAFC",
  muted: "#A9B6C9",
  primary: "#86B4FF",
  secondary: "#BFA6FF",
  success: "#4ADE80",
  warning: "#FBBF24",
  danger: "#FC9191",
};

export const COLORS = { light: LIGHT, dark: DARK };

/** The colours that text and icons may take. Each is readable on the three grounds and on its own tint. */
export const TONES = ["text", "muted", "primary", "secondary", "success", "warning", "danger"] as const;
export type Tone = (typeof TONES)[number];

export function tinted(color: string): string {
  return `${color}1C`;
}

/** Grounds for white text, and colours on the map. The same in both themes. */
export const SOLID = {
  blue: "#2563EB",
  violet: "#7C3AED",
  green: "#15803D",
  amber: "#B45309",
  red: "#DC2626",
  slate: "#334155",
};
export const WHITE = "#FFFFFF";
export const GRADIENTS = {
  brand: [SOLID.blue, SOLID.violet],
  danger: [SOLID.red, "#991B1B"],
  success: [SOLID.green, "#0F766E"],
} as const;
export const GLASS = "rgba(255, 255, 255, 0.18)";
export const SCRIM = "rgba(15, 23, 42, 0.6)";

export const RADIUS = { field: 14, card: 22, header: 30, pill: 999 };
/** `slide` is how far a finger may stray from a button that it holds, as it does on a rough track. */
export const TOUCH = { thumb: 48, glove: 64, slide: 120 };
/** Of what floats on a map: from the screen's edge, and from each other. */
export const MAP_GAP = { edge: 12, between: 8 };
export const SHADOW = {
  card: "0 2px 10px rgba(15, 23, 42, 0.07)",
  floating: "0 4px 16px rgba(15, 23, 42, 0.24), 0 0 0 1px rgba(148, 163, 184, 0.3)",
};
export const PAGE_WIDTH = 680;

export const TYPE = {
  figure: { fontSize: 42, lineHeight: 48, fontWeight: "800", fontVariant: ["tabular-nums"] },
  title: { fontSize: 24, lineHeight: 30, fontWeight: "700" },
  heading: { fontSize: 19, lineHeight: 25, fontWeight: "700" },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: "600" },
  body: { fontSize: 15, lineHeight: 21 },
  small: { fontSize: 13, lineHeight: 18 },
  /** Only for credits and the ends of scales. */
  tiny: { fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

/** How far each kind follows the phone's text size. As in the system's own apps, what is large already grows less. */
export const TEXT_GROWTH = {
  full: { figure: 1, title: 1.4, heading: 1.6, strong: 1.8, body: 2, small: 2, tiny: 1.2 },
  modest: { figure: 1, title: 1.1, heading: 1.15, strong: 1.2, body: 1.3, small: 1.3, tiny: 1.2 },
};
