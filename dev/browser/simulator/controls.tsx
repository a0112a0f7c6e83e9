import { type ReactNode, useSyncExternalStore } from "react";
import type { Switch } from "../../standins/switch";

export function useSwitch<Value>(setting: Switch<Value>): Value {
  return useSyncExternalStore(setting.watch, setting.current);
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function Tick({
  label,
  checked,
  onChange,
}: {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}): ReactNode {
  return (
    <label>
      <input type="checkbox" checked={checked} onChange={({ target }) => onChange(target.checked)} /> {label}
    </label>
  );
}

export function Toggle({ label, setting }: { label: string; setting: Switch<boolean> }): ReactNode {
  return <Tick label={label} checked={useSwitch(setting)} onChange={(on) => setting.set(on)} />;
}
