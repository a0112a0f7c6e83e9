import { type BottomTabBarProps, createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { type ReactNode, useMemo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { guarded } from "../components/crashes/ScreenGuard";
import { Touchable } from "../components/ui";
import { TabIcon } from "../components/ui/TabIcon";
import { SHADOW, TOUCH } from "../constants/theme";
import { useColors } from "../contexts/ThemeContext";
import { useWords } from "../hooks/useWords";
import { ConvoyScreen } from "./convoy/ConvoyScreen";
import { EventsScreen } from "./events/EventsScreen";
import { MapScreen } from "./map/MapScreen";
import { MoreScreen } from "./more/MoreScreen";
import { RoutesScreen } from "./routes/RoutesScreen";

const TABS = [
  { name: "Map", component: MapScreen, words: "map", icon: "map" },
  { name: "Routes", component: RoutesScreen, words: "route", icon: "trail-sign" },
  { name: "Convoy", component: ConvoyScreen, words: "convoy", icon: "people" },
  { name: "Events", component: EventsScreen, words: "events", icon: "trophy" },
  { name: "More", component: MoreScreen, words: "more", icon: "grid" },
] as const;

export type TabParams = Record<(typeof TABS)[number]["name"], undefined>;

const RAIL_WIDTH = 72;
const Tab = createBottomTabNavigator<TabParams>();

function TabBar({ state, navigation, insets, rail }: BottomTabBarProps & { rail: boolean }): ReactNode {
  const { t } = useWords();
  const { card } = useColors();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: card, paddingBottom: insets.bottom, paddingLeft: insets.left },
        rail
          ? { width: RAIL_WIDTH + insets.left, paddingTop: insets.top }
          : { flexDirection: "row", paddingRight: insets.right },
      ]}
    >
      {TABS.map(({ name, words, icon }, index) => (
        <Touchable
          key={name}
          role="tab"
          aria-label={t(`${words}.title`)}
          aria-selected={index === state.index}
          onPress={() => navigation.navigate(name)}
          style={[styles.tab, !rail && styles.tall]}
        >
          <TabIcon name={icon} title={t(`${words}.title`)} focused={index === state.index} />
        </Touchable>
      ))}
    </View>
  );
}

/** In landscape the tabs stand at the left, where they take none of the scarce height. */
export function Tabs(): ReactNode {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const rail = width > height;
  const besideTabs = useMemo(() => ({ ...insets, [rail ? "left" : "bottom"]: 0 }), [insets, rail]);
  return (
    <SafeAreaInsetsContext value={besideTabs}>
      <Tab.Navigator
        screenLayout={guarded}
        screenOptions={{ headerShown: false, tabBarPosition: rail ? "left" : "bottom" }}
        tabBar={(bar) => <TabBar {...bar} insets={insets} rail={rail} />}
      >
        {TABS.map(({ name, component }) => (
          <Tab.Screen key={name} name={name} component={component} />
        ))}
      </Tab.Navigator>
    </SafeAreaInsetsContext>
  );
}

const styles = StyleSheet.create({
  bar: { zIndex: 1, boxShadow: SHADOW.floating },
  tab: { flex: 1, justifyContent: "center", paddingTop: 4 },
  tall: { minHeight: TOUCH.glove },
});
