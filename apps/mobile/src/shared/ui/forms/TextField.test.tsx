import { fireEvent, renderAsync, screen } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { AccessibilityInfo, Platform, ScrollView, TextInput } from "react-native";
import { createI18n } from "../../i18n";
import { AppThemeProvider } from "../../theme";
import { REVEAL_MARGIN } from "../layout/revealOffset";
import { ScrollBody } from "../layout/ScrollBody";
import { TextField, type TextFieldProps } from "./TextField";
import { ANDROID_FOCUS_DELAY_MS } from "./useAutoFocus";

jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());

function renderField(operatingSystem: "android" | "ios", props: Partial<TextFieldProps> = {}) {
  jest.replaceProperty(Platform, "OS", operatingSystem);
  return renderAsync(
    <I18nextProvider i18n={createI18n("de")}>
      <AppThemeProvider>
        <ScrollBody aria-label="Form">
          <TextField label="Reading" {...props} />
        </ScrollBody>
      </AppThemeProvider>
    </I18nextProvider>,
  );
}

function openKeyboard({ inputBottom = 0, viewportHeight = 0 }) {
  const input = jest.mocked(TextInput.prototype);
  input.isFocused.mockReturnValue(true);
  input.measureLayout.mockImplementation((_content, onSuccess) =>
    onSuccess(0, inputBottom - 50, 300, 50),
  );
  fireEvent(screen.getByLabelText("Reading"), "focus");
  fireEvent(screen.getByLabelText("Form"), "layout", {
    nativeEvent: { layout: { height: viewportHeight } },
  });
}

it("scrolls to a focused input that the keyboard covers", async () => {
  await renderField("ios");

  openKeyboard({ inputBottom: 650, viewportHeight: 250 });

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 400 + REVEAL_MARGIN });
});

it("does not scroll to a focused input above the keyboard", async () => {
  await renderField("ios");

  openKeyboard({ inputBottom: 100, viewportHeight: 250 });

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});

it("gives the iOS decimal pad a translated Done button", async () => {
  await renderField("ios", { inputMode: "decimal" });

  expect(screen.getByLabelText("Reading")).toHaveProp("inputAccessoryViewButtonLabel", "Fertig");
});

it("announces an error to VoiceOver", async () => {
  await renderField("ios", { error: "Required" });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Required");
});

it("makes an error a live region for TalkBack", async () => {
  await renderField("android", { error: "Required" });

  expect(screen.getByText("Required")).toHaveProp("accessibilityLiveRegion", "polite");
});

it("applies autoFocus after a delay on Android", async () => {
  await renderField("android", { autoFocus: true });

  jest.advanceTimersByTime(ANDROID_FOCUS_DELAY_MS);

  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});
