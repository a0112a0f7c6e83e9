import type * as en from "../en";

export const settings: typeof en.settings = {
  title: "Einstellungen",
  subtitle: "Sprache, Einheiten, Design und Ansagen",
  system: "System",
  language: "Sprache",
  units: "Einheiten",
  metric: "Metrisch",
  imperial: "Imperial",
  theme: "Design",
  light: "Hell",
  dark: "Dunkel",
  voice: "Sprachansagen",
  voiceHint: "Warntöne bleiben auch ohne Ansagen an",
};
