// Each export answers the questions whose "do" is its name.
export { gpx } from "./gpx";
export { guide } from "./guide";
export { record } from "./record";
export { route } from "./route";
export { score } from "./score";
export { area } from "./area";
export { obd } from "./obd";
