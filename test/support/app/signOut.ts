import { fireEventAsync, screen } from "@testing-library/react-native";
import { pressButton, pressControl } from "./userActions";

/** From any tab of a phone that has no unsent work. */
export async function signOut() {
  await pressControl("tab", "Settings");
  await pressButton("Sign out");
  await screen.findByText("Sign out?");
  await fireEventAsync.press(screen.getAllByRole("button", { name: "Sign out" }).at(-1));
  await screen.findByRole("button", { name: "Sign in" });
}
