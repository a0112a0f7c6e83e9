const REFUSED = "This file is not a readable GPX track.";

export const gpx = {
  import: "Import GPX",
  export: "Export GPX",
  convert: "Convert to GPX 1.1",
  errors: {
    tooLarge: `${REFUSED} It has {{size, bytes}}, and the limit is 10 MB.`,
    empty: `${REFUSED} It is empty.`,
    encoding: `${REFUSED} Its encoding, “{{label}}”, is unknown.`,
    malformed: `${REFUSED} Its XML is damaged or cut short, at or after line {{line}}.`,
    notGpx: `${REFUSED} It holds something else, such as a web page.`,
    version: `${REFUSED} Its version is {{version}}, not 1.1.`,
    noVersion: `${REFUSED} It does not say that it is GPX 1.1.`,
    noPoints: `${REFUSED} It has no points.`,
    latitude: `${REFUSED} The latitude “{{value}}” is not a number from −90 to 90.`,
    longitude: `${REFUSED} The longitude “{{value}}” is not a number from −180 to 180.`,
    notOpened: "The file could not be opened. Save it to the phone, then import it from there.",
  },
};
