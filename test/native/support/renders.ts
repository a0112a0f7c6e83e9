// Listens as React's developer tools do, so it must be imported before the renderer.

const PERFORMED_WORK = 1;

let noted: { name: string; screen?: string }[] | undefined;

function note(fiber, screen?: string) {
  const { type, flags, alternate, memoizedProps } = fiber;
  screen = memoizedProps?.screen?.name ?? screen;
  if (flags & PERFORMED_WORK) noted.push({ name: type.displayName ?? type.name ?? type.render?.name ?? "", screen });
  if (fiber.child !== alternate?.child) for (let { child } = fiber; child; child = child.sibling) note(child, screen);
}

globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
  supportsFiber: true,
  inject: () => 1,
  onCommitFiberRoot: (_renderer, root) => noted && note(root.current),
};

/** Every render of a component during the work, with the screen that it is part of. */
export async function rendersDuring(work: () => Promise<unknown>) {
  const renders = (noted = []);
  await work();
  noted = undefined;
  return renders;
}
