import { addEventListener, configure } from "@react-native-community/netinfo";
import type { Connectivity } from "./Connectivity";

// The default probe contacts a Google server. `configure` drops listeners, so it runs first.
configure({ reachabilityShouldRun: () => false });

export const nativeConnectivity: Connectivity = {
  subscribe: (onChange) => addEventListener(({ isConnected }) => onChange(isConnected !== false)),
};
