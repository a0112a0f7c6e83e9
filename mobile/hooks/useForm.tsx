import { type ReactNode, useState } from "react";
import type { TextInputProps } from "react-native";
import { Field } from "../components/ui";

export interface Input<Value> extends Pick<
  TextInputProps,
  "inputMode" | "maxLength" | "autoCapitalize" | "autoCorrect" | "autoFocus" | "selectTextOnFocus" | "placeholder"
> {
  label: string;
  initial: string;
  /** Undefined for text that won't do, which shows `error`. */
  read: (text: string) => Value | undefined;
  error?: string;
}

export interface Form<Values> {
  fields: Record<keyof Values, ReactNode>;
  /** Null when a field is wrong. From then on each wrong field shows its error. */
  values: () => Values | null;
  /** Forgets what was typed. */
  reset: () => void;
}

export function useForm<Values extends object>(inputs: { [Key in keyof Values]: Input<Values[Key]> }): Form<Values> {
  const [typed, setTyped] = useState<Record<string, string>>({});
  const [submitted, setSubmitted] = useState(false);
  const type = (key: string, text: string): void => setTyped((all) => ({ ...all, [key]: text }));
  const entries = Object.entries<Input<unknown>>(inputs).map(([key, { initial, read, error, ...input }]) => {
    const text = typed[key] ?? initial;
    const value = read(text);
    const field = (
      <Field
        {...input}
        value={text}
        error={submitted && value === undefined ? error : undefined}
        onChangeText={(next) => type(key, next)}
      />
    );
    return { key, value, field };
  });
  return {
    fields: Object.fromEntries(entries.map(({ key, field }) => [key, field])) as Form<Values>["fields"],
    reset: () => setTyped({}),
    values() {
      setSubmitted(true);
      if (entries.some(({ value }) => value === undefined)) return null;
      return Object.fromEntries(entries.map(({ key, value }) => [key, value])) as Values;
    },
  };
}
