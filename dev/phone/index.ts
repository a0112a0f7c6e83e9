import { launch } from "@twotrack/mobile/app/launch";
import { createPhone } from "@twotrack/mobile/device/native";
import { registerRootComponent } from "expo";
import { simulatedBilling } from "../standins/billing";
import { socketPush } from "../standins/push";

const phone = createPhone();

registerRootComponent(
  launch({ ...phone, ...socketPush(phone), billing: simulatedBilling(phone.secrets, phone.crypto.uuid) }).App,
);
