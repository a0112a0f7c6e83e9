export { AreaScreen as Area } from "./AreaScreen";
export { CorridorScreen as Corridor } from "./CorridorScreen";
export { CountriesScreen as Countries } from "./CountriesScreen";
export { DrawAreaScreen as DrawArea } from "./DrawAreaScreen";
export { OfflineAreasScreen as OfflineAreas } from "./OfflineAreasScreen";
