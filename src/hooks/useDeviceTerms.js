import { useServices } from "./useServices";

const DEVICE_TERMS = {
  ios: {
    credentialStore: "this iPhone's keychain",
    displayLocations: "on the Overview, in widgets and on your watch",
  },
  android: {
    credentialStore: "this phone's encrypted storage",
    displayLocations: "on the Overview and in widgets",
  },
};

/** Returns the user-facing terms that differ between iOS and Android. */
export const useDeviceTerms = () => DEVICE_TERMS[useServices().platformName];
