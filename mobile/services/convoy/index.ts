import { Convoys } from "./convoys";
import type { Given } from "./given";
import { Sos } from "./sos";
import { Talk } from "./talk";

export interface ConvoyServices {
  convoys: Convoys;
  sos: Sos;
  talk: Talk;
}

export async function createConvoyServices(given: Given): Promise<ConvoyServices> {
  const sos = await Sos.open(given);
  const talk = new Talk(given);
  const convoys = await Convoys.open(given, sos);
  talk.store.subscribe(({ since }) => convoys.state.ride?.radio.hush(since !== null));
  return { convoys, sos, talk };
}
