import { flushSync } from "react-dom";
import { createRoot } from "react-dom/client";
import App from "../App";
import { createDevControls } from "./devControls";
import { readDeviceState, writeDeviceState } from "./deviceStateStorage";
import { createPreviewDevice } from "./previewDevice";
import PreviewPage from "./PreviewPage";

const query = new URLSearchParams(window.location.search);
const root = createRoot(document.getElementById("root"));

const renderPreview = ({ store, services, launchCount }) =>
  flushSync(() =>
    root.render(
      <PreviewPage device={device} devControls={devControls}>
        <App key={launchCount} store={store} services={services} />
      </PreviewPage>,
    ),
  );

const device = createPreviewDevice({
  platformName: query.get("platform") === "android" ? "android" : "ios",
  onLaunch: renderPreview,
});
const devControls = createDevControls(device);
window.devControls = devControls;

const storedDeviceState = query.has("scenario") ? null : readDeviceState();
if (storedDeviceState) {
  device.restoreState(storedDeviceState);
} else {
  devControls
    .loadNamedScenario(query.get("scenario") ?? "typical", {
      now: query.get("now"),
    })
    .catch((error) => {
      root.render(<p id="bundle-status">{error.message}</p>);
      throw error;
    });
}

window.addEventListener("pagehide", () => {
  if (device.getState()) {
    writeDeviceState(device.getState());
  }
});
