// Each export is a screen of the stack, under the name that `navigate` takes.
export * from "./areas";
export * from "./convoy";
export * from "./events";
export * from "./gpx";
export * from "./guide";
export * from "./recording";
export * from "./map";
export * from "./routes";
export * from "./settings";
export * from "./tools";
export * from "./vehicles";
