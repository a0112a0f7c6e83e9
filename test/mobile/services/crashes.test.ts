import { AppError } from "@twotrack/core/contract/error";
import { expect, test } from "vitest";
import { testPhone } from "../../support/phone";

const offline = (phone) => phone.signal.set(false);
const reports = ({ phone }) => phone.log.current().filter((line) => line.startsWith("crash report"));

test("a report tells where the code failed, and nothing that its message held", async () => {
  const app = await testPhone("", {}, offline);
  app.faults.report(new AppError("route.closed"));
  app.faults.report(new TypeError("No way from 42.51234, 1.54321\n    at driver@twotrack.test"));
  expect(reports(app)).toEqual([expect.stringMatching(/TypeError\n\s+at .*crashes\.test/)]);
  expect(reports(app)[0]).not.toMatch(/42\.5|driver@/);
});

test("reports that are turned off stay off", async () => {
  const app = await testPhone("", {}, offline);
  await app.crashChoice.change({ send: false });
  const next = await app.relaunch();
  next.faults.report(new Error("fault"));
  expect(reports(next)).toEqual([]);
});

test("the app does not wait for a reporter that never answers", async () => {
  const never = () => new Promise(() => undefined);
  const app = await testPhone("", {}, (phone) => {
    offline(phone);
    phone.device.crashReporter = { start: never, setEnabled: never, record: never };
  });
  expect(await app.routes.list()).toEqual([]);
});
