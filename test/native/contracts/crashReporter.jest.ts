import { createCrashReporter } from "@twotrack/mobile/device/native/crashReporter";
import { scrubbed } from "@twotrack/mobile/services/crashes";
import { crashlytics, linkFirebase } from "../modules/crashlytics";
import { contract } from "../support/contract";
import { eventually } from "../support/waiting";

const redScreen = jest.fn();
const reports = () => JSON.stringify(crashlytics.recordErrorPromise.mock.calls);

linkFirebase();
ErrorUtils.setGlobalHandler(redScreen);

contract(
  "CrashReporter",
  {
    standIn: ({ device, log }) => ({ reporter: device.crashReporter!, reports: () => log.current().join() }),
    adapter: () => ({ reporter: createCrashReporter(), reports }),
  },
  (fresh) => {
    test("records an error with its frames", async () => {
      const { reporter, reports } = fresh();
      await reporter.setEnabled(true);
      await reporter.record(new Error("map.damaged"));
      await eventually(() => expect(reports()).toMatch(/map\.damaged[^]*crashReporter\.jest/));
    });
  },
);

test("an uncaught error is scrubbed before Crashlytics sees it, and still reaches React Native", async () => {
  await createCrashReporter().start(scrubbed);
  ErrorUtils.getGlobalHandler()(new TypeError("No trail at 42.5063, 1.5218"), true);
  await eventually(() => expect(redScreen).toHaveBeenCalledWith(expect.any(Error), true));
  expect(reports()).toContain("TypeError");
  expect(reports()).not.toContain("42.5063");
});

test("turning reports off also drops those that are waiting", async () => {
  await createCrashReporter().setEnabled(false);
  expect(crashlytics.setCrashlyticsCollectionEnabled).toHaveBeenLastCalledWith(false);
  expect(crashlytics.deleteUnsentReports).toHaveBeenCalledTimes(1);
});
