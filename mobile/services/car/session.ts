import { type MapOptions, paletteOf } from "@twotrack/core/cartography/style";
import type { RouteSummary } from "@twotrack/core/contract/route";
import { MAX_VOICE_S } from "@twotrack/core/convoy/limits";
import { isGrey, placeOf } from "@twotrack/core/convoy/presence";
import type { Size } from "@twotrack/core/geo/camera";
import { clamp, distanceM } from "@twotrack/core/geo/point";
import { SOLID } from "../../constants/theme";
import type { CarButton, CarDisplay, CarMapScene, CarScreen } from "../../device/types/car";
import type { Stop } from "../../device/types/system";
import type { BaseServices } from "../base";
import { Observable } from "../base/observable";
import type { ConvoyServices } from "../convoy";
import { isActive } from "../convoy/sos";
import type { GuideServices } from "../guide";
import type { MapServices } from "../maps";
import { DEEPEST_TILE_ZOOM } from "../maps/tileFolder";
import { EUROPE } from "../maps/viewpoint";
import type { RouteServices } from "../routes";
import { type CarDot, CarView } from "./carMap";
import { carTripOf } from "./trip";
import { asWave, BYTES_PER_SECOND } from "./wave";

export type Given = BaseServices & MapServices & RouteServices & GuideServices & ConvoyServices;

const WIDEST_ZOOM = 8;
/** As many as CarPlay shows in a moving car. */
const LISTED_ROUTES = 12;

/** From plugging in to unplugging: tells the car what the phone's services hold. It needs no screen and no timer. */
export class CarSession extends Observable<{ zoom: number; routes: RouteSummary[] | null; talking: boolean }> {
  private readonly stops: Stop[];
  private stopRoster?: Stop;

  constructor(
    private readonly given: Given,
    private readonly car: CarScreen,
    private readonly size: Size,
  ) {
    super({ zoom: 15, routes: null, talking: false });
    const { locator, guide, tiles, sos, convoys, words } = given;
    if (!tiles.options) tiles.restyle(this.mapOptions());
    const show = (): void => this.show();
    const watchRoster = (): void => {
      this.stopRoster?.();
      this.stopRoster = convoys.state.ride?.roster.store.subscribe(show);
      show();
    };
    const watched = [this, locator, guide, tiles, sos, words];
    this.stops = [
      ...watched.map(({ store }) => store.subscribe(show)),
      convoys.store.subscribe(watchRoster),
      locator.hold("background"),
    ];
    watchRoster();
  }

  end(): void {
    for (const stop of [...this.stops, this.stopRoster]) stop?.();
    void this.given.tiles.want("car", []);
  }

  private show(): void {
    const { words, guide, locator, convoys, routes } = this.given;
    const { t, format } = words.state;
    const { guidance } = guide.state;
    const button = (icon: CarButton["icon"], act: () => unknown): CarButton => ({
      icon,
      label: t(`car.${icon}`),
      press: this.acting(act),
    });
    const zoomBy = (steps: number): void =>
      this.set({ zoom: clamp(this.state.zoom + steps, WIDEST_ZOOM, DEEPEST_TILE_ZOOM) });
    const stop = button("stop", () => guide.stop());
    const rows = this.state.routes?.map(({ id, name, distanceM: metres }) => ({
      title: name,
      text: format.distance(metres),
      choose: this.acting(() => this.start(id)),
    }));
    this.car.show({
      map: this.map(),
      mapButtons: [button("zoomIn", () => zoomBy(1)), button("zoomOut", () => zoomBy(-1))],
      barButtons: [
        guidance
          ? stop
          : button("routes", async () => this.set({ routes: (await routes.list()).slice(0, LISTED_ROUTES) })),
        ...(convoys.state.ride ? [button(this.state.talking ? "send" : "talk", () => this.talk())] : []),
      ],
      trip: guidance && carTripOf(words.state, guidance, locator.state.fix, stop.press),
      alert: this.alert(),
      list: rows
        ? { title: t(rows.length > 0 ? "car.routes" : "route.empty"), rows, close: () => this.set({ routes: null }) }
        : null,
    });
  }

  private acting(act: () => unknown): () => void {
    return () => void Promise.resolve().then(act).catch(this.given.faults.report);
  }

  private mapOptions(): MapOptions {
    const { language, units } = this.given.words.state.format;
    return this.given.tiles.options ?? { night: false, language, units };
  }

  private map(): CarMapScene {
    const { locator, lastView, tiles, guide, words } = this.given;
    const { fix } = locator.state;
    const view = new CarView(
      { center: fix ?? (lastView.state.camera ?? EUROPE).center, zoom: this.state.zoom, heading: fix?.heading ?? 0 },
      this.size,
    );
    void tiles.want("car", view.tiles);
    const scene = view.scene((tile) => tiles.uriOf(tile), guide.state.guidance?.line, this.dots());
    return { ...scene, background: paletteOf(this.mapOptions()).blank, credit: words.state.t("map.attribution") };
  }

  private dots(): CarDot[] {
    const { convoys, sos } = this.given;
    const roster = convoys.state.ride?.roster;
    if (!roster) return [];
    const calling = sos.state.alerts.filter(isActive).map(({ senderId }) => senderId);
    return roster.state.members.flatMap((member) => {
      const place = member.memberId !== roster.memberId && placeOf(member.lastLat, member.lastLon);
      const color = calling.includes(member.memberId)
        ? SOLID.red
        : isGrey(member, roster.state.now)
          ? SOLID.slate
          : SOLID.green;
      return place ? [{ ...place, name: member.nickname, color }] : [];
    });
  }

  private alert(): CarDisplay["alert"] {
    const { sos, locator, words } = this.given;
    const { t, format } = words.state;
    const alert = sos.state.alerts.find((one) => isActive(one) && !one.mine && one.attention !== "answered");
    if (!alert) return null;
    const place = placeOf(alert.lat, alert.lon);
    const away = place && locator.state.fix && format.distance(distanceM(place, locator.state.fix), 10);
    const text = [away, place && format.coordinates(place)].filter(Boolean).join(" · ");
    const act = this.acting(() => sos.noteShown().then(() => sos.putAside()));
    return { id: alert.id, title: t("convoy.sos.from", { name: alert.senderName }), text, action: t("car.seen"), act };
  }

  private async start(routeId: string): Promise<void> {
    this.set({ routes: null });
    await this.given.guide.start(await this.given.routes.get(routeId));
  }

  /** A car's buttons can't be held, so one tap starts and the next sends. */
  private async talk(): Promise<void> {
    const { convoys, talk, words } = this.given;
    const { ride } = convoys.state;
    if (this.state.talking || !ride) return this.car.stopListening();
    const setTalking = (talking: boolean): void => {
      ride.radio.hush(talking);
      this.set({ talking });
    };
    setTalking(true);
    const heard = await this.car.listen(MAX_VOICE_S, words.state.t("car.listening")).finally(() => setTalking(false));
    if (heard.length > 0)
      await talk.send(ride.seat.key, { bytes: asWave(heard), durationS: heard.length / BYTES_PER_SECOND });
  }
}
