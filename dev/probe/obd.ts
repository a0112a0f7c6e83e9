import { COMMANDS, FAULTS_COMMAND, type Measure, readFaultCodes, readMeasure } from "@twotrack/core/obd/replies";

interface Question {
  command: string;
  reply: string;
  can: boolean;
}

export function obd({ command, reply, can }: Question): { value: number | string[] | null } {
  if (command === FAULTS_COMMAND) return { value: readFaultCodes(reply, can) };
  const measure = (Object.keys(COMMANDS) as Measure[]).find((name) => COMMANDS[name] === command);
  return { value: measure ? readMeasure(measure, reply) : null };
}
