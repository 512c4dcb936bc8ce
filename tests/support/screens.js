// Some of the app's screens or parts, on the services of the app that was built last.
import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { render } from "@testing-library/react-native";
import { Profiler } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { AppContext } from "../../src/components/common/appContext";
import { app } from "./phone";

export const navigation = createNavigationContainerRef();
export const onRender = jest.fn();
export const Blank = () => null;

const Stack = createNativeStackNavigator();

const InApp = ({ children }) => (
  <Profiler id="app" onRender={onRender}>
    <AppContext value={app}>{children}</AppContext>
  </Profiler>
);

export const renderInApp = (element) => render(element, { wrapper: InApp });

/** `screens` has a component for each name. Those named in `open`, or else the first, are open. */
export const renderScreens = (screens, open) =>
  renderInApp(
    <GestureHandlerRootView>
      {" "}
      <NavigationContainer ref={navigation} initialState={open && { routes: open.map((name) => ({ name })) }}>
        <Stack.Navigator screenOptions={{ headerShown: false, presentation: "transparentModal" }}>
          {Object.entries(screens).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </GestureHandlerRootView>,
  );
