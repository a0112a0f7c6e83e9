import type * as en from "../en";

export const areas: typeof en.areas = {
  title: "Offline-Gebiete",
  subtitle: "Karten, Gelände und Routing ohne Empfang",
  draw: "Gebiet zeichnen",
  drawHint: "Ziehe die Ecken um dein Fahrgebiet",
  fitToView: "Rechteck an den Ausschnitt anpassen",
  corner: "Ecke {{number}}",
  size: "Downloadgröße",
  covers: "Du erhältst alles Eingefärbte, mit Gelände und Wegen.",
  download: "Herunterladen",
  nameIt: "Gebiet benennen",
  defaultName: "Mein Gebiet",
  around: "Rund um {{place}}",
  empty: "Noch keine Offline-Gebiete",
  emptyHint: "Lade dein Ziel herunter, solange du noch Empfang hast.",
  pause: "Pausieren",
  resume: "Fortsetzen",
  deleteNamed: "{{name}} löschen",
  deleteQuestion: "{{name}} löschen?",
  deleteHint: "Du brauchst dann Empfang, um diese Karte zu sehen.",
  progress: "{{done, bytes}} von {{size, bytes}}",
  waitingForSignal: "Wartet auf Empfang",
  status: {
    queued: "In der Warteschlange",
    downloading: "Wird geladen",
    ready: "Offline verfügbar",
    failed: "Fehlgeschlagen",
    paused: "Pausiert",
  },
  errors: {
    noRoom:
      "Zu wenig Speicher. Gib {{short, bytes}} frei und versuche es erneut. Deine anderen Gebiete bleiben erhalten.",
    damaged: "Eine Datei kam beschädigt an und wurde verworfen. Versuche es erneut.",
    nothingThere: "In diesem Rechteck gibt es keine Karte. Verschiebe es.",
    tooLarge: "Dieses Rechteck ist zu groß. Zoome hinein und zeichne ein kleineres.",
  },
};
