export interface Characteristic {
  uuid: string;
  serviceUUID: string;
  isNotifiable: boolean;
  isIndicatable: boolean;
  isWritableWithResponse: boolean;
  isWritableWithoutResponse: boolean;
}

/** Service, notifying and writable characteristic of the common adapters. */
const USUAL = ["fff0 fff1 fff2", "ffe0 ffe1 ffe1", "18f0 2af0 2af1"];
/** Every device has this service, and on many it looks like such a pair. */
const GENERIC_ATTRIBUTE = "00001801";

/** The two characteristics that serve an adapter as its serial port. */
export function serialPair<Found extends Characteristic>(all: Found[]): { notify: Found; write: Found } | undefined {
  const writable = all.filter((found) => found.isWritableWithResponse || found.isWritableWithoutResponse);
  const pairs = all
    .filter((found) => (found.isNotifiable || found.isIndicatable) && !found.serviceUUID.startsWith(GENERIC_ATTRIBUTE))
    .flatMap((notify) =>
      writable.filter(({ serviceUUID }) => serviceUUID === notify.serviceUUID).map((write) => ({ notify, write })),
    );
  const usual = pairs.find(({ notify, write }) =>
    USUAL.includes([notify.serviceUUID, notify.uuid, write.uuid].map((id) => id.slice(4, 8).toLowerCase()).join(" ")),
  );
  return usual ?? pairs[0];
}
