import { useIsFocused } from "@react-navigation/native";
import { renderHook } from "@testing-library/react-native";
import { BackHandler, DeviceEventEmitter, Platform } from "react-native";
import { useBackButton } from "./useBackButton";

jest.mock("@react-navigation/native", () => ({ useIsFocused: jest.fn() }));
jest.mock("react-native/Libraries/Utilities/BackHandler", () =>
  jest.requireActual("react-native/Libraries/Utilities/BackHandler.android"),
);

afterEach(() => jest.restoreAllMocks());

function pressBack({ isEnabled = true, isFocused = true } = {}) {
  jest.replaceProperty(Platform, "OS", "android");
  jest.mocked(useIsFocused).mockReturnValue(isFocused);
  const exitApp = jest.spyOn(BackHandler, "exitApp").mockImplementation();
  const onBack = jest.fn();
  renderHook(() => useBackButton(isEnabled, onBack));
  DeviceEventEmitter.emit("hardwareBackPress");
  return { onBack, exitApp };
}

it("calls onBack instead of the default action", () => {
  const { onBack, exitApp } = pressBack();

  expect(onBack).toHaveBeenCalledTimes(1);
  expect(exitApp).not.toHaveBeenCalled();
});

it.each([{ isEnabled: false }, { isFocused: false }])(
  "keeps the default action with %j",
  (state) => {
    expect(pressBack(state).exitApp).toHaveBeenCalledTimes(1);
  },
);
