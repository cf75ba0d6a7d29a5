// Defines crypto.getRandomValues, which uuid requires, so it is imported first.
import "react-native-get-random-values";
import { AppRegistry } from "react-native";
import { createNativeServices } from "@platform/createNativeServices";
import { name as appName } from "./app.json";
import { startApp } from "./src/startApp";

// The store starts outside React, because a background launch mounts no component.
const services = createNativeServices();
const { store } = startApp(services);

AppRegistry.registerComponent(appName, () => {
  // Required on first use, so that a background launch evaluates no UI module.
  const App = require("./App").default;
  return () => <App store={store} services={services} />;
});
