export { DrawAreaScreen as DrawArea } from "./DrawAreaScreen";
export { OfflineAreasScreen as OfflineAreas } from "./OfflineAreasScreen";
