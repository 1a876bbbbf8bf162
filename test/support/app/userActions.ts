import { fireEventAsync, screen } from "@testing-library/react-native";

type Name = string | RegExp;

export async function pressControl(
  role: "button" | "tab" | "radio" | "switch" | "checkbox",
  name: Name,
) {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: Name) {
  return pressControl("button", name);
}

export async function fillField(label: Name, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Counts the presses from now on. */
export function spyOnPresses() {
  return jest.spyOn(fireEventAsync, "press").mockClear();
}
