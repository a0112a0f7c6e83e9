import "./simulator/simulator.css";
import "./device/screens.css";
import { startPhone } from "./startPhone";

const WIDE_WINDOW = 900;

/** In a frame of its own the app has a phone's window, for its layout and its dialogs. */
function showDesk(): void {
  const frame = Object.assign(document.createElement("iframe"), {
    src: location.href,
    title: "Phone",
    allow: "microphone; autoplay",
  });
  document.body.classList.add("desk");
  document.body.replaceChildren(frame);
}

if (window.parent === window && window.innerWidth >= WIDE_WINDOW) showDesk();
else void startPhone();
