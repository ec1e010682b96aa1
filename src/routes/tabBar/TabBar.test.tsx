import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { NavigationContainer } from "@react-navigation/native";
import { render, screen, userEvent } from "@testing-library/react-native";

import { TabBar } from ".";

const Tabs = createBottomTabNavigator();
const EmptyScreen = () => null;

function renderTabs() {
  render(
    <NavigationContainer>
      <Tabs.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={({ route }) => ({ title: route.name, headerShown: false })}
      >
        <Tabs.Screen name="Home" component={EmptyScreen} />
        <Tabs.Screen name="Messages" component={EmptyScreen} options={{ tabBarBadge: 120 }} />
        <Tabs.Screen name="Settings" component={EmptyScreen} />
      </Tabs.Navigator>
    </NavigationContainer>,
  );
}

it("caps a badge at 99+ and announces the exact count", async () => {
  renderTabs();

  expect(await screen.findByRole("tab", { name: "Messages, 120 new" })).toHaveTextContent(/99\+/);
});

it("selects Settings from the round button", async () => {
  renderTabs();

  await userEvent.press(screen.getByRole("tab", { name: "Settings" }));

  expect(screen.getByRole("tab", { selected: true })).toHaveAccessibleName("Settings");
});
