import { act, screen } from "@testing-library/react-native/pure";

/** The mounted native views whose name matches. */
export function nativeViews(name: RegExp) {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === "string" && name.test(type));
}

export function sendFrom(view, handler: string, nativeEvent = {}) {
  return act(async () => view.props[handler]({ nativeEvent, stopPropagation() {}, persist() {} }));
}
