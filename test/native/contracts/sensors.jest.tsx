import { act, render } from "@testing-library/react-native";
import { camera } from "@twotrack/mobile/device/native/camera";
import { motion } from "@twotrack/mobile/device/native/motion";
import { attitudeOf } from "../../../dev/standins/motion";
import { ON_IOS } from "../modules/registry";
import { deviceMotion } from "../modules/system";
import { cameraPermission } from "../modules/views";
import { contract, permittedContract } from "../support/contract";
import { nativeViews, sendFrom } from "../support/views";
import { eventually } from "../support/waiting";

const FACING_NORTH = attitudeOf({ heading: 0, pitch: 0, roll: 0 });

permittedContract("camera", () => camera, cameraPermission);

contract(
  "Viewfinder",
  {
    standIn: ({ camera }) => ({ ...camera, hold: (text: string) => act(async () => camera.showCode(text)) }),
    adapter: () => ({
      ...camera,
      hold: (data: string) => sendFrom(nativeViews(/Camera/)[0], "onBarcodeScanned", { type: "qr", data }),
    }),
  },
  (fresh) => {
    test("reads a QR code", async () => {
      const { Viewfinder, hold } = fresh();
      const onCode = jest.fn();
      render(<Viewfinder onCode={onCode} />);
      await hold("ABC234");
      expect(onCode.mock.calls).toEqual([["ABC234"]]);
    });
  },
);

contract(
  "Motion",
  {
    standIn: ({ motion }) => ({
      motion,
      faceNorth: () => motion.heading.set(0),
      removeGyroscope: () => motion.present.set(false),
    }),
    adapter: () => ({
      motion,
      faceNorth() {
        // Android's first reports lack the rotation. Core Motion's x axis points north, where Android's points east.
        const rotation = { ...FACING_NORTH, alpha: FACING_NORTH.alpha - (ON_IOS ? Math.PI / 2 : 0) };
        for (const report of [{}, { rotation }]) deviceMotion.emit("deviceMotionDidUpdate", report);
      },
      removeGyroscope: () => void deviceMotion.isAvailableAsync.mockResolvedValueOnce(false),
    }),
  },
  (fresh) => {
    test("says whether the phone has the sensors", async () => {
      const { motion, removeGyroscope } = fresh();
      expect(await motion.isAvailable()).toBe(true);
      removeGyroscope();
      expect(await motion.isAvailable()).toBe(false);
    });

    test("counts the attitude from the same north", async () => {
      const { motion, faceNorth } = fresh();
      const told = jest.fn();
      const stop = motion.watch(told);
      faceNorth();
      await eventually(() => expect(told).toHaveBeenCalled());
      stop();
      expect(told.mock.calls[0][0]).toMatchObject({ ...FACING_NORTH, alpha: expect.closeTo(FACING_NORTH.alpha) });
    });
  },
);
