import { AppError } from "../contract/error";

export const SILENCE_MS = 2000;
/** An adapter that searches every protocol takes nearly this long. */
export const GIVE_UP_MS = 20_000;
const LONGEST_REPLY = 4096;

export interface Line {
  write(text: string): Promise<void>;
  after(ms: number, task: () => void): () => void;
  /** A command has gone unanswered for `SILENCE_MS`. */
  onSilence(): void;
}

interface Question {
  expected?: RegExp;
  answer(reply: string): void;
  fail(error: AppError): void;
}

/**
 * Talks to an ELM327, one command at a time. Its replies carry no number, so the next command waits for the prompt
 * however late that is. When it never comes, the dialogue ends.
 */
export class Dialogue {
  private heard = "";
  private open: Question | null = null;
  private queue: Promise<unknown> = Promise.resolve();
  private ended = false;

  constructor(private readonly line: Line) {}

  /** The text up to the prompt. Replies that do not hold what is `expected` are passed over. */
  ask(command: string, expected?: RegExp): Promise<string> {
    const reply = this.queue.then(() => this.send(command, expected));
    this.queue = reply.catch(() => undefined);
    return reply;
  }

  hear(piece: string): void {
    const replies = (this.heard + piece).split(">");
    this.heard = replies.pop() ?? "";
    if (this.heard.length > LONGEST_REPLY) return this.end();
    const reply = replies.find((text) => this.open?.expected?.test(text) ?? true);
    if (reply !== undefined) this.open?.answer(reply);
  }

  end(): void {
    this.ended = true;
    this.heard = "";
    this.open?.fail(new AppError("obd.lost"));
  }

  private async send(command: string, expected?: RegExp): Promise<string> {
    if (this.ended) throw new AppError("obd.lost");
    const { line } = this;
    const timers = [line.after(SILENCE_MS, () => line.onSilence()), line.after(GIVE_UP_MS, () => this.end())];
    this.heard = "";
    try {
      return await new Promise<string>((answer, fail) => {
        this.open = { expected, answer, fail };
        line.write(`${command}\r`).catch(() => this.end());
      });
    } finally {
      this.open = null;
      for (const stop of timers) stop();
    }
  }
}
