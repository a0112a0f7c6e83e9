import { AppError } from "@twotrack/core/contract/error";
import { useCallback } from "react";
import type { Documents } from "../../services/events/documents";
import { type Loaded, useLoaded } from "../useLoaded";
import { useWatch } from "../useWatch";

const MISSING = new AppError("events.notHere");

/** One of an event's documents, as it changes. */
export function useDocument<Value>(documents: Documents<Value>, id: string): Loaded<Value> {
  const { problem, retry } = useLoaded(useCallback(() => documents.find(id), [documents, id]));
  const value = useWatch(documents, ({ open }) => open[id]);
  return value ? { value, retry } : { problem: value === null ? MISSING : problem, retry };
}
