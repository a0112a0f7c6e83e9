export { areas } from "./areas";
export { common } from "./common";
export { guide } from "./guide";
export { map } from "./map";
export { more } from "./more";
export { planner } from "./planner";
export { route } from "./route";
export { settings } from "./settings";
