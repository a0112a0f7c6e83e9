export { VehicleScreen as Vehicle } from "./VehicleScreen";
export { VehiclesScreen as Vehicles } from "./VehiclesScreen";
