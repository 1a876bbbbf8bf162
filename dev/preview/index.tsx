import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { App } from "../../apps/mobile/src/app/App";
import type { Language } from "../../apps/mobile/src/shared/i18n";
import { createAppRuntime } from "../../apps/mobile/src/sync/createAppRuntime";
import { LANGUAGE_EVENT } from "./automation";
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
  window.addEventListener(LANGUAGE_EVENT, (event) => {
    void runtime.setLanguage((event as CustomEvent<Language>).detail);
  });
  registerRootComponent(() => <App services={services} runtime={runtime} />);
}

void startPreview();
