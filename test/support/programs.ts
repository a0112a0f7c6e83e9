import which from "which";

/** For `skipIf`. In CI a missing program is an error, never a skip. */
export function lacks(program: string) {
  if (which.sync(program, { nothrow: !process.env.CI })) return false;
  console.warn(`Skipping tests that need ${program}, which is not installed.`);
  return true;
}
