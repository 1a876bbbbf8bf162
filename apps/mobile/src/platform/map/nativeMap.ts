import Constants from "expo-constants";
import { z } from "zod";
import { nativeDevice } from "../device/nativeDevice";
import type { MapProvider } from "./MapProvider";
import { NativeMapView } from "./NativeMapView";

/** Written by app.config.ts at build time. */
const extraSchema = z.object({ hasMapsKey: z.object({ android: z.boolean(), ios: z.boolean() }) });
const extra = extraSchema.safeParse(Constants.expoConfig?.extra);

export const nativeMap: MapProvider = {
  isAvailable: extra.success && extra.data.hasMapsKey[nativeDevice.operatingSystem],
  View: NativeMapView,
};
