import { NativeModules } from "react-native";

/** The app's own native module: LeewayModule.swift on iOS, LeewayModule.kt on Android. */
export const leewayModule = NativeModules.LeewayModule;
