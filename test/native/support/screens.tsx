import { BaseNavigationContainer } from "@react-navigation/native";
import { act, render, screen } from "@testing-library/react-native/pure";
import { startApp } from "./app";
import { nativeViews } from "./views";
import { eventually, pause } from "./waiting";

const frame = { x: 0, y: 0, width: 390, height: 844 };
/** What a native view reports once it is mounted. */
const FIRST_EVENTS = {
  onInsetsChange: () => ({ frame, insets: { top: 47, right: 0, bottom: 34, left: 0 } }),
  onLayout: ({ style }) => ({ layout: { ...frame, height: style?.flex ? frame.height : 120 } }),
  onMapReady: () => ({}),
};
const greeted = new WeakSet();

export function settle() {
  return act(async () => {
    for (const view of nativeViews(/./).filter((view) => !greeted.has(view))) {
      greeted.add(view);
      for (const [name, event] of Object.entries(FIRST_EVENTS))
        view.props[name]?.({ nativeEvent: event(view.props), persist() {} });
    }
    await pause(10);
  });
}

export async function open(route: { name: string; params?: object }, { onTop = false } = {}) {
  const navigation = screen.UNSAFE_getByType(BaseNavigationContainer).props.ref.current;
  await act(async () =>
    onTop ? navigation.navigate(route.name, route.params) : navigation.reset({ routes: [route] }),
  );
  await settle();
  await eventually(() => {
    expect(nativeViews(/./).filter((view) => !greeted.has(view) || view.props["aria-busy"]).length).toBe(0);
    expect(nativeViews(/ActivityIndicator/).length).toBe(0);
  }, settle);
  expect(nativeViews(/^Text$/).length).toBeGreaterThan(1);
  return navigation.getCurrentRoute().name;
}

export async function showApp() {
  // Services change the screens at any time, not only inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const { app, Root } = await startApp();
  render(<Root />);
  await eventually(() => screen.getByRole("tab", { name: "Map" }), settle);
  return app;
}
