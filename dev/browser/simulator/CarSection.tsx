import { CarMap } from "@twotrack/mobile/components/car/CarMap";
import type { CarButton, CarDisplay, CarTrip } from "@twotrack/mobile/device/types/car";
import { type ReactNode, useEffect } from "react";
import { createPortal } from "react-dom";
import { Section, Tick, useSwitch } from "./controls";
import type { Simulator } from "./simulator";
import "./car.css";

const pictureUrls = new WeakMap<Uint8Array, string>();

function urlOf(bytes: Uint8Array = new Uint8Array()): string {
  const url = pictureUrls.get(bytes) ?? URL.createObjectURL(new Blob([new Uint8Array(bytes)]));
  pictureUrls.set(bytes, url);
  return url;
}

function Buttons({ place, buttons }: { place: string; buttons: CarButton[] }): ReactNode {
  return (
    <nav className={place}>
      {buttons.map(({ label, press }) => (
        <button key={label} onClick={press}>
          {label}
        </button>
      ))}
    </nav>
  );
}

function Trip({ step, remaining }: CarTrip): ReactNode {
  return (
    <article className={"urgent" in step && step.urgent ? "step urgent" : "step"}>
      <h2>{"title" in step ? step.title : `${step.distance.amount} ${step.distance.unit}`}</h2>
      {step.text}
      <footer>{`${remaining.amount} ${remaining.unit}`}</footer>
    </article>
  );
}

/** The app's own car map, under what CarPlay or Android Auto would draw. */
function HeadUnit({ map, mapButtons, barButtons, trip, alert, list }: CarDisplay): ReactNode {
  useEffect(() => {
    // React Native for Web keeps its styles in the phone's document, and this is drawn outside it.
    const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules].map(({ cssText }) => cssText));
    const copy = window.parent.document.head.appendChild(
      Object.assign(document.createElement("style"), { textContent: rules.join("") }),
    );
    return () => copy.remove();
  }, []);
  return (
    <section id="car" aria-label="Car screen">
      <CarMap {...map} />
      {trip && <Trip {...trip} />}
      <Buttons place="bar" buttons={barButtons} />
      <Buttons place="side" buttons={mapButtons} />
      {list && (
        <article className="list">
          <button onClick={list.close}>← {list.title}</button>
          {list.rows.map(({ title, text, choose }, index) => (
            <button key={index} onClick={choose}>
              {title} · {text}
            </button>
          ))}
        </article>
      )}
      {alert && (
        <article className="alert urgent" role="alert">
          <h2>{alert.title}</h2>
          {alert.text} <button onClick={alert.act}>{alert.action}</button>
        </article>
      )}
    </section>
  );
}

export function CarSection({ phone: { car, disk } }: Simulator): ReactNode {
  const display = useSwitch(car.display);
  const tiles = display?.map.tiles.map((tile) => ({ ...tile, uri: urlOf(disk.bytesOf(tile.uri)) })) ?? [];
  return (
    <Section title="Car">
      <Tick
        label="Connected to the car"
        checked={useSwitch(car.size) !== null}
        onChange={(plugged) => car.plugIn(plugged)}
      />
      {display &&
        createPortal(
          <>
            <HeadUnit {...display} map={{ ...display.map, tiles }} />
            <button id="unplug" onClick={() => car.plugIn(false)}>
              Unplug
            </button>
          </>,
          window.parent.document.body,
        )}
    </Section>
  );
}
