export const car = {
  zoomIn: "Zoom in",
  zoomOut: "Zoom out",
  routes: "Routes",
  stop: "End",
  talk: "Talk",
  send: "Send",
  listening: "Talking to your convoy",
  seen: "Seen",
};
