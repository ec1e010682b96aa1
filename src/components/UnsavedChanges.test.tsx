import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { render, screen, userEvent } from "@testing-library/react-native";

import { Button, Header, UnsavedChangesSheet, useUnsavedChanges } from ".";

const Stack = createNativeStackNavigator();

function ListPage() {
  return <Header title="List" />;
}

function EditorPage({ navigation, route }) {
  const guard = useUnsavedChanges(route.params.isDirty);
  function saveChanges() {
    guard.allowLeaving();
    navigation.goBack();
  }
  return (
    <>
      <Header title="Editor" />
      <Button label="Save" onPress={saveChanges} />
      <UnsavedChangesSheet guard={guard} />
    </>
  );
}

async function pressInEditor({ isDirty }, ...buttonNames) {
  const routes = [{ name: "List" }, { name: "Editor", params: { isDirty } }];
  render(
    <NavigationContainer initialState={{ routes }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="List" component={ListPage} />
        <Stack.Screen name="Editor" component={EditorPage} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  for (const name of buttonNames) {
    await userEvent.press(await screen.findByRole("button", { name }));
  }
}

it("leaves an unchanged form without asking", async () => {
  await pressInEditor({ isDirty: false }, "Back");

  expect(screen.queryByText("Editor")).toBeNull();
});

it("stays on a changed form after Keep editing", async () => {
  await pressInEditor({ isDirty: true }, "Back", "Keep editing");

  expect(screen.getByText("Editor")).toBeOnTheScreen();
});

it("leaves a changed form after Discard", async () => {
  await pressInEditor({ isDirty: true }, "Back", "Discard");

  expect(screen.queryByText("Editor")).toBeNull();
});

it("leaves a saved form without asking", async () => {
  await pressInEditor({ isDirty: true }, "Save");

  expect(screen.queryByText("Editor")).toBeNull();
});
