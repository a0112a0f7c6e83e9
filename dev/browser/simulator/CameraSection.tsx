import { type ReactNode, useState } from "react";
import { Section } from "./controls";
import type { Simulator } from "./simulator";

export function CameraSection({ phone }: Simulator): ReactNode {
  const [text, setText] = useState("");
  return (
    <Section title="Camera">
      <label>
        QR code <input value={text} placeholder="Paste a link" onChange={({ target }) => setText(target.value)} />
      </label>
      <button disabled={!text} onClick={() => phone.camera.showCode(text)}>
        Hold it up
      </button>
    </Section>
  );
}
