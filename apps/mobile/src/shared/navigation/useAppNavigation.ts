import { useNavigation } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";
import type { AppRoutes } from "./routes";

export type AppNavigation = NativeStackNavigationProp<AppRoutes>;
export type ScreenPropsOf<Route extends keyof AppRoutes> = NativeStackScreenProps<AppRoutes, Route>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
