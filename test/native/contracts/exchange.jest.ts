import { links, picker, sharing } from "@twotrack/mobile/device/native/exchange";
import { files } from "@twotrack/mobile/device/native/storage";
import { fileOf } from "../../../dev/standins/exchange";
import { documentPicker, handedOver, linking } from "../modules/exchange";
import { emit } from "../modules/registry";
import { contract } from "../support/contract";

const NAME = "Große Runde.gpx";
const BYTES = new Uint8Array([1, 2, 3]);

async function stored(path: string) {
  await files.write(path, BYTES);
  return files.uri(path);
}

contract(
  "Other apps",
  {
    standIn: ({ device, otherApps, log }) => ({
      ...device,
      log: log.current,
      offer: async () => void otherApps.toPick.push(fileOf(NAME, BYTES)),
      openWith: async () => otherApps.openWith(fileOf(NAME, BYTES)),
      startBy: (url: string) => otherApps.openLink(url),
    }),
    adapter: () => ({
      ...{ picker, sharing, links, files },
      log: () => handedOver,
      async offer() {
        const assets = [{ name: NAME, uri: await stored("cache/DocumentPicker/1f3a.gpx") }];
        documentPicker.getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets });
      },
      openWith: async () => emit("url", { url: await stored(`Inbox/${NAME}`) }),
      startBy: (url: string) => void linking.getInitialURL.mockResolvedValueOnce(url),
    }),
  },
  (fresh) => {
    test("the picker gives a file under its own name, or null", async () => {
      const { picker, offer } = fresh();
      await offer();
      const file = (await picker.pick())!;
      expect([file.name, file.size, await file.read()]).toEqual([NAME, 3, BYTES]);
      expect(await picker.pick()).toBeNull();
    });

    test("Open with arrives as a link to a file", async () => {
      const { links, picker, openWith } = fresh();
      const arrived = jest.fn();
      const stop = links.watch(arrived);
      await openWith();
      stop();
      await openWith();
      expect(arrived).toHaveBeenCalledTimes(1);
      const file = await picker.at(arrived.mock.lastCall[0]);
      expect([file.name, await file.read()]).toEqual([NAME, BYTES]);
    });

    test("a link to no file is refused", async () => {
      await expect(fresh().picker.at("content://mail/attachments/9")).rejects.toThrow();
    });

    test("the link that started the app is known", async () => {
      const { links, startBy } = fresh();
      expect(await links.first()).toBeNull();
      startBy("twotrack://convoy/ABC234");
      expect(await links.first()).toBe("twotrack://convoy/ABC234");
    });

    test("files, text and links are handed over", async () => {
      const { sharing, links, files, log } = fresh();
      await files.write(`cache/shared/${NAME}`, BYTES);
      await sharing.file(`cache/shared/${NAME}`, "application/gpx+xml");
      await sharing.text("Join us");
      await sharing.copy("ABC234");
      await links.open("tel:112");
      expect(log()).toEqual([`shared: ${NAME}`, "shared: Join us", "copied: ABC234", "opened: tel:112"]);
    });
  },
);
