import {
  AutoPlayModules,
  ErrorUtil,
  HybridAutoPlay,
  HybridVoice,
  type ImageButton,
  ListTemplate,
  type MapButtons,
  MapTemplate,
  type RootComponentInitialProps,
  setIconFont,
} from "@iternio/react-native-auto-play";
import { AppError } from "@twotrack/core/contract/error";
import type { Size } from "@twotrack/core/geo/camera";
import { type ReactNode, useEffect } from "react";
import { Platform } from "react-native";
import { createStore, useStore } from "zustand";
import { CarMap } from "../../../components/car/CarMap";
import type { CarButton, CarDisplay, CarScreen } from "../../types/car";
import type { Watched } from "../../types/system";
import { watched } from "../watched";
import { BUTTON_GLYPHS, glyph, maneuverOf, tripPoints } from "./parts";

const ALERT_MS = 10 * 60_000;

function differs<Part>(now: Part, before: Part | undefined): boolean {
  return JSON.stringify(now) !== JSON.stringify(before);
}

function showButtons(template: MapTemplate, { mapButtons, barButtons }: CarDisplay, before?: CarDisplay): void {
  const pressable = ({ icon, press }: CarButton): Omit<ImageButton, "type"> => ({
    image: glyph(BUTTON_GLYPHS[icon]),
    onPress: press,
  });
  if (differs(mapButtons, before?.mapButtons)) {
    void template.setMapButtons(
      mapButtons.map((button) => ({ type: "custom", ...pressable(button) })) as MapButtons<MapTemplate>,
    );
  }
  if (!differs(barButtons, before?.barButtons)) return;
  const actions = barButtons.map((button) => ({ type: "image", ...pressable(button) })) as [ImageButton];
  void template.setHeaderActions({ android: actions, ios: { trailingNavigationBarButtons: actions } });
}

function showTrip(template: MapTemplate, { trip }: CarDisplay, before?: CarDisplay): void {
  const goesOn = trip?.name === before?.trip?.name;
  if (before?.trip && !goesOn) template.stopNavigation();
  if (!trip || !differs(trip, before?.trip)) return;
  const names = [trip.name];
  const routeChoice = {
    id: "route",
    summaryVariants: names,
    additionalInformationVariants: names,
    selectionSummaryVariants: names,
    steps: tripPoints(trip),
  };
  if (!goesOn) template.startNavigation({ id: "trip", routeChoice });
  template.updateTravelEstimates(tripPoints(trip).slice(1));
  template.updateManeuvers(maneuverOf(trip));
}

function showList({ list }: CarDisplay, before?: CarDisplay): void {
  if (!list && before?.list) void HybridAutoPlay.popToRootTemplate();
  if (!list || before?.list) return;
  const items = list.rows.map(({ title, text, choose }) => ({
    type: "default" as const,
    title: { text: title },
    detailedText: { text },
    onPress: choose,
  }));
  const back = { type: "back", onPress: list.close } as const;
  const headerActions = { android: { startHeaderAction: back }, ios: { backButton: back } };
  void new ListTemplate({
    title: { text: list.title },
    sections: { type: "default", items },
    headerActions,
    onPopped: list.close,
  }).push();
}

async function listen(maxSeconds: number, listeningText: string): Promise<Uint8Array> {
  if (!HybridVoice.hasVoiceInputPermission() && !(await HybridVoice.requestVoiceInputPermission()))
    throw new AppError("convoy.microphoneRefused");
  const limitMs = maxSeconds * 1000;
  try {
    // A pause for thought must not end the message.
    const { audio } = await HybridVoice.startVoiceInput({
      listeningText,
      maxDurationMs: limitMs,
      silenceThresholdMs: limitMs,
      preferSpeechToText: false,
    });
    return new Uint8Array(audio ?? new ArrayBuffer(0));
  } catch (error) {
    if (ErrorUtil.isVoiceInputCanceledError(error)) return new Uint8Array();
    throw error;
  }
}

/** While CarPlay shows the app, iOS calls it active on a locked phone too, though its timers stand still. */
export function watchPhoneScene(): Watched<boolean> | undefined {
  if (Platform.OS !== "ios") return undefined;
  return watched(false, (set) =>
    HybridAutoPlay.addListenerRenderState(AutoPlayModules.App, (state) => set(state !== "didDisappear")),
  );
}

/** CarPlay and Android Auto. Importing this module creates native objects, so only a car build may. */
export function createCarScreen(): CarScreen {
  const store = createStore<{ size: Size | null; display?: CarDisplay }>(() => ({ size: null }));
  let template: MapTemplate | undefined;
  let alerts = 0;

  function Root({ window: { width, height } }: RootComponentInitialProps): ReactNode {
    const map = useStore(store, ({ display }) => display?.map);
    useEffect(() => store.setState({ size: { width, height } }), [width, height]);
    return map ? <CarMap {...map} /> : null;
  }

  function connect(): void {
    if (template) return;
    template = new MapTemplate({ component: Root, onStopNavigation: () => store.getState().display?.trip?.stop() });
    void template.setRootTemplate();
  }

  function showAlert({ alert }: CarDisplay, before?: CarDisplay): void {
    if (alert?.id === before?.alert?.id) return;
    if (before?.alert) template?.dismissAlert(alerts);
    if (!alert) return;
    const primaryAction = { title: alert.action, onPress: alert.act };
    template?.showAlert({
      id: ++alerts,
      title: { text: alert.title },
      subtitle: { text: alert.text },
      primaryAction,
      durationMs: ALERT_MS,
      priority: "high",
    });
  }

  setIconFont("car_icons");
  HybridAutoPlay.addListener("didConnect", connect);
  HybridAutoPlay.addListener("didDisconnect", () => {
    template = undefined;
    store.setState({ size: null, display: undefined });
  });
  if (HybridAutoPlay.isConnected()) connect();

  return {
    size: {
      current: () => store.getState().size,
      watch: (listener) => store.subscribe(({ size }, before) => size !== before.size && listener(size)),
    },
    show(display) {
      if (!template) return;
      const before = store.getState().display;
      store.setState({ display });
      showButtons(template, display, before);
      showTrip(template, display, before);
      showAlert(display, before);
      showList(display, before);
    },
    listen,
    stopListening: () => HybridVoice.stopVoiceInput(),
  };
}
