import { type BottomTabBarProps, createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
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
import { guarded } from "../components/crashes/ScreenGuard";

const TABS = [
  { name: "Map", component: MapScreen, words: "map", icon: "map" },
  { name: "Routes", component: RoutesScreen, words: "route", icon: "trail-sign" },
  { name: "Convoy", component: ConvoyScreen, words: "convoy", icon: "people" },
  { name: "Events", component: EventsScreen, words: "events", icon: "trophy" },
  { name: "More", component: MoreScreen, words: "more", icon: "grid" },
] as const;

export type TabParams = Record<(typeof TABS)[number]["name"], undefined>;

const Tab = createBottomTabNavigator<TabParams>();

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useWords();
  const { card } = useColors();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: card, paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {TABS.map(({ name, words, icon }, index) => (
        <Touchable
          key={name}
          role="tab"
          aria-label={t(`${words}.title`)}
          aria-selected={index === state.index}
          onPress={() => navigation.navigate(name)}
          style={styles.tab}
        >
          <TabIcon name={icon} title={t(`${words}.title`)} focused={index === state.index} />
        </Touchable>
      ))}
    </View>
  );
}

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator screenLayout={guarded} screenOptions={{ headerShown: false }} tabBar={(bar) => <TabBar {...bar} />}>
      {TABS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", boxShadow: SHADOW.floating },
  tab: { flex: 1, minHeight: TOUCH.glove, justifyContent: "center", paddingTop: 4 },
});
