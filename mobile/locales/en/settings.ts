export const settings = {
  title: "Settings",
  subtitle: "Language, units, theme and voice",
  system: "System",
  language: "Language",
  units: "Units",
  metric: "Metric",
  imperial: "Imperial",
  theme: "Theme",
  light: "Light",
  dark: "Dark",
  voice: "Spoken prompts",
  voiceHint: "Alerts still sound when this is off",
};
