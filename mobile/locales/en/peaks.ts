export const peaks = {
  title: "Peak Finder",
  subtitle: "Name the mountains round you",
  cameraRefused: "Allow the camera in Settings to see the peaks' names over the view.",
  working: "Working out the skyline",
  inSight_zero: "No named peak in sight from here",
  inSight_one: "1 peak in sight from here",
  inSight_other: "{{count}} peaks in sight from here",
  turn: {
    left: "Turn left for {{name}}",
    right: "Turn right for {{name}}",
    up: "Tilt up for {{name}}",
    down: "Tilt down for {{name}}",
  },
  dragHint: "Drag the line onto the real skyline.",
  noSensors: "This phone can't tell where it points. Drag to look round.",
  mapEnds: "The map ends {{distance}} away.",
  unshift: "Back to the compass",
  lens: "Field of view",
  lensHint: "Field of view: {{degrees}}°. Adjust it until the line fits at both edges.",
  errors: {
    noMap: "There is no map of this place. Download it under Offline Areas when you have a signal.",
  },
};
