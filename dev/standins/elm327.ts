import { Switch } from "./switch";

const FACTORY = { echo: true, spaces: true, searched: false };

function hex(value: number, digits: number = 2): string {
  return value.toString(16).toUpperCase().padStart(digits, "0");
}

function bytesOf(code: string): number[] {
  const word = ("PCBU".indexOf(code[0]) << 14) | parseInt(code.slice(1), 16);
  return [word >> 8, word & 255];
}

/** An ELM327 on a vehicle with a CAN bus. */
export class Elm327 {
  readonly ignition = new Switch(true);
  readonly coolantC = new Switch(88);
  readonly faultCodes = new Switch<string[]>([]);
  private settings = { ...FACTORY };

  constructor(private readonly speedKmh: () => number) {}

  /** All that it prints for a command, the prompt included. */
  answer(command: string): string {
    const echo = this.settings.echo ? `${command}\r` : "";
    return `${echo}${this.lines(command).join("\r")}\r\r>`;
  }

  private lines(command: string): string[] {
    if (command.startsWith("AT")) return [this.ownAnswer(command.slice(2))];
    const searching = this.settings.searched ? [] : ["SEARCHING..."];
    if (!this.ignition.current()) return [...searching, this.settings.searched ? "NO DATA" : "UNABLE TO CONNECT"];
    this.settings.searched = true;
    const bytes = this.vehicleAnswer(command);
    return [...searching, ...(bytes ? this.frames(bytes) : ["NO DATA"])];
  }

  private ownAnswer(command: string): string {
    if (command === "Z") {
      this.settings = { ...FACTORY };
      return "\r\rELM327 v1.5";
    }
    if (command === "RV") return this.ignition.current() ? "14.1V" : "12.4V";
    if (command === "DPN") return this.settings.searched ? "A6" : "A0";
    if (/^[ES][01]$/.test(command)) this.settings[command[0] === "E" ? "echo" : "spaces"] = command[1] === "1";
    return /^([ESLH][01]|SP0)$/.test(command) ? "OK" : "?";
  }

  private vehicleAnswer(command: string): number[] | undefined {
    const speed = Math.round(this.speedKmh());
    const quarterTurns = (820 + speed * 46) * 4;
    const codes = this.faultCodes.current();
    return new Map([
      ["010D", [0x41, 0x0d, speed]],
      ["010C", [0x41, 0x0c, quarterTurns >> 8, quarterTurns & 255]],
      ["0105", [0x41, 0x05, this.coolantC.current() + 40]],
      ["03", [0x43, codes.length, ...codes.flatMap(bytesOf)]],
    ]).get(command);
  }

  private frames(bytes: number[]): string[] {
    const space = this.settings.spaces ? " " : "";
    const printed = (part: number[]): string => part.map((byte) => hex(byte) + space).join("");
    if (bytes.length <= 7) return [printed(bytes)];
    const padded = [...bytes, ...new Array<number>(7).fill(0xaa)];
    const numbered = Array.from(
      { length: Math.ceil((bytes.length + 1) / 7) },
      (_, index) => `${hex(index % 16, 1)}:${space}${printed(padded.slice(Math.max(index * 7 - 1, 0), index * 7 + 6))}`,
    );
    return [hex(bytes.length, 3), ...numbered];
  }
}
