import type * as en from "../en";

export const car: typeof en.car = {
  zoomIn: "Vergrößern",
  zoomOut: "Verkleinern",
  routes: "Routen",
  stop: "Beenden",
  talk: "Sprechen",
  send: "Senden",
  listening: "Du sprichst mit deinem Konvoi",
  seen: "Gesehen",
};
