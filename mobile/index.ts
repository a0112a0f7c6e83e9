import { registerRootComponent } from "expo";
import { launch } from "./app/launch";
import { createPhone } from "./device/native";

registerRootComponent(launch(createPhone()).App);
