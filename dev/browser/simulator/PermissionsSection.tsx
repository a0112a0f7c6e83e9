import type { Permission } from "@twotrack/mobile/device/types/system";
import type { ReactNode } from "react";
import type { Switch } from "../../standins/switch";
import { Section, Tick, useSwitch } from "./controls";
import type { Simulator } from "./simulator";

interface AllowProps extends Pick<Simulator, "phone"> {
  label: string;
  permission: Switch<Permission>;
}

function Allow({ label, phone, permission }: AllowProps): ReactNode {
  const change = (allowed: boolean): void => phone.inSettings(() => permission.set(allowed ? "granted" : "refused"));
  return <Tick label={label} checked={useSwitch(permission) !== "refused"} onChange={change} />;
}

export function PermissionsSection({ phone }: Simulator): ReactNode {
  const { receiver, camera, microphone, notifications, bluetooth } = phone;
  return (
    <Section title="Permissions">
      <Allow label="Location" phone={phone} permission={receiver.permissions.foreground} />
      <Allow label="Background location" phone={phone} permission={receiver.permissions.background} />
      <Allow label="Camera" phone={phone} permission={camera.allowed} />
      <Allow label="Microphone" phone={phone} permission={microphone.allowed} />
      <Allow label="Notifications" phone={phone} permission={notifications.allowed} />
      <Tick
        label="Bluetooth"
        checked={useSwitch(bluetooth.radio) !== "refused"}
        onChange={(allowed) => bluetooth.radio.set(allowed ? "on" : "refused")}
      />
    </Section>
  );
}
