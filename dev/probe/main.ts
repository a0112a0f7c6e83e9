import { createInterface } from "node:readline";
import { AppError } from "@twotrack/core/contract/error";
import { lookUp } from "@twotrack/core/work/collections";
import { wordingFor } from "@twotrack/mobile/services/base/words";
import * as questions from "./questions";

/** Answers one JSON question a line with the code that the app runs, so that a field report can be replayed. */

const { explain } = wordingFor("en", "metric");

async function answer(line: string): Promise<unknown> {
  try {
    const question = JSON.parse(line) as { do?: string };
    const ask = lookUp<(question: never) => unknown>(questions, question.do);
    return ask ? await ask(question as never) : { error: `"do" must be one of: ${Object.keys(questions).join(", ")}` };
  } catch (error) {
    return { error: error instanceof AppError ? explain(error) : String(error) };
  }
}

for await (const line of createInterface({ input: process.stdin })) {
  if (line.trim()) console.log(JSON.stringify(await answer(line)));
}
