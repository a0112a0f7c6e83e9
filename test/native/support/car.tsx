import { render } from "@testing-library/react-native/pure";
import { AppRegistry } from "react-native";
import { carEvents } from "../modules/car";

export const CAR_SIZE = { width: 800, height: 480 };

/** As a car does: says that it is there, and then mounts the root that the app has registered for it. */
export function connectCar() {
  const register = jest.spyOn(AppRegistry, "registerComponent");
  carEvents.emit("didConnect");
  const Root = register.mock.lastCall![1]();
  const view = render(<Root window={{ ...CAR_SIZE, scale: 1 }} />);
  return () => {
    view.unmount();
    carEvents.emit("didDisconnect");
  };
}
