import type * as en from "../en";

export const more: typeof en.more = {
  title: "Mehr",
  subtitle: "Karten, Werkzeuge und Einstellungen",
};
