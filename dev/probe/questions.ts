// Each export answers the questions whose "do" is its name.
export { guide } from "./guide";
export { route } from "./route";
