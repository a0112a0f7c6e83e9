import type * as en from "../en";

export const peaks: typeof en.peaks = {
  title: "Gipfelfinder",
  subtitle: "Erkenne die Berge um dich herum",
  cameraRefused: "Erlaube die Kamera in den Einstellungen, um die Namen der Gipfel im Bild zu sehen.",
  working: "Berechne den Horizont",
  inSight_zero: "Kein benannter Gipfel in Sicht",
  inSight_one: "Ringsum 1 Gipfel in Sicht",
  inSight_other: "Ringsum {{count}} Gipfel in Sicht",
  turn: {
    left: "{{name}} liegt weiter links",
    right: "{{name}} liegt weiter rechts",
    up: "{{name}} liegt weiter oben",
    down: "{{name}} liegt weiter unten",
  },
  dragHint: "Zieh die Linie auf den echten Horizont.",
  noSensors: "Dieses Handy erkennt seine Richtung nicht. Zieh, um dich umzusehen.",
  mapEnds: "Die Karte endet in {{distance}}.",
  unshift: "Zurück zum Kompass",
  lens: "Bildwinkel",
  lensHint: "Bildwinkel: {{degrees}}°. Stell ihn so ein, dass die Linie an beiden Rändern passt.",
  errors: {
    noMap: "Für diesen Ort gibt es keine Karte. Lade sie bei Empfang als Offline-Gebiet herunter.",
  },
};
