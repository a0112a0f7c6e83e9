import type { Agent } from "node:http";
import { setImmediate as nextTurn } from "node:timers/promises";
import { openSocket } from "@twotrack/mobile/device/native/socket";
import type { OpenSocket } from "@twotrack/mobile/device/types/socket";
import { type AxiosAdapter, getAdapter } from "axios";

/** Knows which requests are under way, so that simulated time can wait for them and not run past their time limits. */
export class Traffic {
  private readonly underWay = new Set<Promise<void>>();
  private overdue: Promise<void>[] = [];

  /** Waits for what was under way at the call before. So a request may take a step or two, as on a weak signal. */
  async keepUp(): Promise<void> {
    await Promise.all(this.overdue);
    this.overdue = [...this.underWay];
  }

  /** Resolves once every request has had its answer, and so have those that the answers led to. */
  async quiet(): Promise<void> {
    do {
      await Promise.all(this.underWay);
      await nextTurn();
    } while (this.underWay.size > 0);
  }

  http(nodeUrl: () => string, httpAgent: Agent): AxiosAdapter {
    const direct = { httpAgent, maxRedirects: 0, proxy: false } as const;
    return (request) => getAdapter("http")({ ...request, ...direct, baseURL: nodeUrl() }).finally(this.begin());
  }

  socket(nodeUrl: () => string): OpenSocket {
    return (_serverUrl, token, { onOpen, onEvent, onClose }) => {
      const unanswered = new Set<() => void>();
      const giveUp = (): void => unanswered.forEach((end) => end());
      const awaited = (then: (answer?: unknown) => void): ((answer?: unknown) => void) => {
        const end = this.begin();
        unanswered.add(end);
        return (answer) => {
          unanswered.delete(end);
          end();
          then(answer);
        };
      };
      const line = openSocket(nodeUrl(), token, {
        onOpen: awaited(onOpen),
        onEvent,
        onClose(refusal) {
          giveUp();
          onClose(refusal);
        },
      });
      return {
        send: (event, payload, then) => line.send(event, payload, then && awaited(then)),
        close() {
          giveUp();
          line.close();
        },
      };
    };
  }

  private begin(): () => void {
    let answered: () => void;
    const request = new Promise<void>((resolve) => (answered = resolve));
    this.underWay.add(request);
    return () => {
      this.underWay.delete(request);
      answered();
    };
  }
}
