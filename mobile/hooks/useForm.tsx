import { type ReactNode, useState } from "react";
import type { TextInput, TextInputProps } from "react-native";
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
  /** Whether anything has been typed that closing the form would lose. */
  changed: boolean;
  /** Null when a field is wrong: the first such takes the focus, and from then on each shows its error. */
  values: () => Values | null;
  /** Forgets what was typed in a field. */
  reset: (key: keyof Values) => void;
}

export function useForm<Values extends object>(inputs: { [Key in keyof Values]: Input<Values[Key]> }): Form<Values> {
  const [typed, setTyped] = useState<Partial<Record<string, string>>>({});
  const [submitted, setSubmitted] = useState(false);
  const [boxes] = useState(() => new Map<string, TextInput | null>());
  const type = (key: string, text: string): void => setTyped((all) => ({ ...all, [key]: text }));
  const entries = Object.entries<Input<unknown>>(inputs).map(
    ([key, { initial, read, error, ...input }], index, all) => {
      const following = all.at(index + 1)?.[0];
      const text = typed[key] ?? initial;
      const value = read(text);
      const field = (
        <Field
          {...input}
          {...(following && {
            returnKeyType: "next",
            submitBehavior: "submit",
            onSubmitEditing: () => boxes.get(following)?.focus(),
          })}
          ref={(box) => void boxes.set(key, box)}
          value={text}
          error={submitted && value === undefined ? error : undefined}
          onChangeText={(next) => type(key, next)}
        />
      );
      return { key, value, field, changed: text !== initial };
    },
  );
  return {
    fields: Object.fromEntries(entries.map(({ key, field }) => [key, field])) as Form<Values>["fields"],
    changed: entries.some(({ changed }) => changed),
    reset: (key) => setTyped((all) => ({ ...all, [key]: undefined })),
    values() {
      setSubmitted(true);
      const wrong = entries.find(({ value }) => value === undefined);
      if (wrong) boxes.get(wrong.key)?.focus();
      return wrong ? null : (Object.fromEntries(entries.map(({ key, value }) => [key, value])) as Values);
    },
  };
}
