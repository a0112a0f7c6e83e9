import { launch } from "@twotrack/mobile/app/launch";
import { createPhone } from "@twotrack/mobile/device/native";
import { registerRootComponent } from "expo";

registerRootComponent(launch(createPhone()).App);
