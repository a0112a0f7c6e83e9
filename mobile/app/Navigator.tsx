import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRefWithCurrent,
  type NavigatorScreenParams,
} from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { type ComponentProps, type ComponentType, type ReactNode, useState } from "react";
import { layout } from "../components/ui";
import { useServices } from "../contexts/ServicesContext";
import { useColors, useIsDark } from "../contexts/ThemeContext";
import * as screens from "./screens";
import { type TabParams, Tabs } from "./Tabs";
import { guarded } from "../components/crashes/ScreenGuard";

type ParamsOf<Props> = Props extends { route: { params: infer Params } } ? Params : undefined;
type ScreenParams = { [Name in keyof typeof screens]: ParamsOf<ComponentProps<(typeof screens)[Name]>> };

declare global {
  namespace ReactNavigation {
    interface RootParamList extends ScreenParams {
      Tabs: NavigatorScreenParams<TabParams>;
    }
  }
}

export type RootNavigation = NavigationContainerRefWithCurrent<ReactNavigation.RootParamList>;

const Stack = createStackNavigator();

/** `children` lie over every screen, and can navigate. */
export function Navigator({ ref, children }: { ref: RootNavigation; children: ReactNode }): ReactNode {
  const { guide } = useServices();
  const { background, card, text, border, primary } = useColors();
  const base = useIsDark() ? DarkTheme : DefaultTheme;
  const [initialState] = useState(() => ({
    routes: [{ name: "Tabs" }, ...(guide.state.guidance ? [{ name: "Navigation" }] : [])],
  }));
  return (
    <NavigationContainer
      ref={ref}
      theme={{ ...base, colors: { ...base.colors, background, card, text, border, primary } }}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenLayout={guarded} screenOptions={{ headerShown: false, cardStyle: layout.fill }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {Object.entries(screens).map(([name, screen]) => (
          <Stack.Screen key={name} name={name} component={screen as ComponentType} />
        ))}
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
}
