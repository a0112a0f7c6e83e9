import { type Bbox, cornersOf } from "@twotrack/core/geo/bbox";

const HOUR_MS = 3_600_000;

export interface MadeAlert {
  id: string;
  type?: "Alert" | "Update" | "Cancel";
  status?: string;
  replaces?: string;
  severity?: string;
  /** By language tag: the headline, the description and the instruction. */
  texts: Record<string, string[]>;
  /** What goes inside `<area>`. */
  area: string;
  hours?: number;
}

export function polygonXml(bbox: Bbox): string {
  const corners = cornersOf(bbox);
  return `<polygon>${[...corners, corners[0]].map(({ lat, lon }) => `${lat},${lon}`).join(" ")}</polygon>`;
}

export function capXml({
  id,
  type = "Alert",
  status = "Actual",
  replaces,
  severity = "Moderate",
  texts,
  area,
  hours = 6,
}: MadeAlert): string {
  const sent = new Date().toISOString();
  const expires = new Date((Math.ceil(Date.now() / HOUR_MS) + hours) * HOUR_MS).toISOString();
  const infos = Object.entries(texts).map(
    ([language, [headline, description = "", instruction = ""]]) => `<info>
      <language>${language}</language><category>Met</category><event>${headline}</event>
      <urgency>Expected</urgency><severity>${severity}</severity><certainty>Likely</certainty>
      <expires>${expires}</expires><senderName>Simulated weather</senderName><headline>${headline}</headline>
      <description>${description}</description><instruction>${instruction}</instruction><area>${area}</area>
    </info>`,
  );
  return `<alert xmlns="urn:oasis:names:tc:emergency:cap:1.2">
    <identifier>${id}</identifier><sender>simulator</sender><sent>${sent}</sent>
    <status>${status}</status><msgType>${type}</msgType><scope>Public</scope>
    ${replaces ? `<references>simulator,${replaces},${sent}</references>` : ""}${infos.join("")}
  </alert>`;
}
