import { type ClientRequest, request } from "node:http";
import { buffer } from "node:stream/consumers";
import { emit, ON_IOS, turboModule } from "./registry";
import { server } from "./system";

/** Addresses other than the test's own server. They are noted, and never called. */
export const strangers: string[] = [];
const running = new Map<number, ClientRequest>();
let lastId = 0;
let report = emit;

// The app never stops by itself, so some replies come after the last test.
afterAll(() => void (report = () => undefined));

function send(id: number, { method, url, headers, data, responseType }) {
  const complete = (error?: Error) => report("didCompleteNetworkResponse", [id, error?.message, false]);
  if (!url.startsWith(`${server.url}/`)) {
    strangers.push(url);
    return void setTimeout(complete, 0, new Error("Unknown host"));
  }
  const call = request(url, { method, headers, agent: false }, (response) => {
    report("didReceiveNetworkResponse", [id, response.statusCode, response.headers, url]);
    buffer(response).then((body) => {
      report("didReceiveNetworkData", [id, body.toString(responseType === "base64" ? "base64" : "utf8")]);
      complete();
    }, complete);
  });
  running.set(id, call.on("error", complete).end(data.base64 ? Buffer.from(data.base64, "base64") : data.string));
}

turboModule("Networking", {
  sendRequest: ON_IOS
    ? (query, tellId) => {
        tellId(++lastId);
        send(lastId, query);
      }
    : (method, url, id, headers, data, responseType) =>
        send(id, { method, url, headers: Object.fromEntries(headers), data, responseType }),
  abortRequest: (id) => running.get(id)?.destroy(),
});

// As React Native sets them up.
globalThis.XMLHttpRequest = jest.requireActual("react-native/Libraries/Network/XMLHttpRequest").default;
globalThis.fetch = jest.requireActual("whatwg-fetch").fetch;
