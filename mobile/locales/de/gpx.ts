import type * as en from "../en";

const REFUSED = "Diese Datei ist kein lesbarer GPX-Track.";

export const gpx: typeof en.gpx = {
  import: "GPX importieren",
  export: "GPX exportieren",
  convert: "In GPX 1.1 umwandeln",
  errors: {
    tooLarge: `${REFUSED} Sie hat {{size, bytes}}, erlaubt sind 10 MB.`,
    empty: `${REFUSED} Sie ist leer.`,
    encoding: `${REFUSED} Ihre Kodierung „{{label}}“ ist unbekannt.`,
    malformed: `${REFUSED} Ihr XML ist ab Zeile {{line}} beschädigt oder abgeschnitten.`,
    notGpx: `${REFUSED} Sie enthält etwas anderes, etwa eine Webseite.`,
    version: `${REFUSED} Ihre Version ist {{version}}, nicht 1.1.`,
    noVersion: `${REFUSED} Sie gibt nicht an, dass sie GPX 1.1 ist.`,
    noPoints: `${REFUSED} Sie enthält keine Punkte.`,
    latitude: `${REFUSED} Der Breitengrad „{{value}}“ ist keine Zahl von −90 bis 90.`,
    longitude: `${REFUSED} Der Längengrad „{{value}}“ ist keine Zahl von −180 bis 180.`,
    notOpened: "Die Datei ließ sich nicht öffnen. Speichere sie auf dem Handy und importiere sie von dort.",
  },
};
