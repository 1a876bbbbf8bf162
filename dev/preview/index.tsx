import "@expo/metro-runtime";
import "./preview.css";
import { registerRootComponent } from "expo";
import { App } from "../../apps/mobile/src/app/App";
import { createAppRuntime } from "../../apps/mobile/src/sync/createAppRuntime";
import { parseConditions } from "./conditions";
import { getMeterInView, getTechnicianPosition } from "./currentStop";
import { createPreviewServices } from "./services/createPreviewServices";

async function startPreview(): Promise<void> {
  const services = await createPreviewServices({
    conditions: parseConditions(window.location.search),
    getMeter: () => getMeterInView(runtime.getSessionState()),
    getPosition: () => getTechnicianPosition(runtime.getSessionState()),
    onTrackedFix: (fix) => void runtime.reportLocationFixes([fix]),
  });
  const runtime = createAppRuntime(services);
  registerRootComponent(() => <App services={services} runtime={runtime} />);
}

void startPreview();
