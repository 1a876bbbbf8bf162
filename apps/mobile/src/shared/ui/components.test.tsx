import { userFieldsSchema } from "@meterway/domain";
import { NavigationContainer, useNavigation } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, renderAsync, screen, userEvent } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { I18nextProvider } from "react-i18next";
import { FormattersProvider } from "../format";
import { createI18n } from "../i18n";
import { AppThemeProvider } from "../theme";
import {
  Button,
  DateField,
  DiscardSheet,
  FormTextField,
  Screen,
  SelectField,
  Sheet,
  StackHeader,
  ToastProvider,
  useDiscardGuard,
  useSchemaForm,
  useToast,
} from ".";

function renderWithProviders(element: ReactElement) {
  return renderAsync(
    <I18nextProvider i18n={createI18n("en")}>
      <AppThemeProvider>
        <FormattersProvider timeZone="Europe/Rome">
          <ToastProvider>{element}</ToastProvider>
        </FormattersProvider>
      </AppThemeProvider>
    </I18nextProvider>,
  );
}

function pressButton(name: string | RegExp) {
  return userEvent.press(screen.getByRole("button", { name }));
}

jest.useFakeTimers();

describe("Button", () => {
  it("ignores a second press while onPress is pending", async () => {
    const onPress = jest.fn(() => new Promise(() => undefined));
    await renderWithProviders(<Button label="Save" onPress={onPress} />);

    act(() => {
      fireEvent.press(screen.getByRole("button"));
      fireEvent.press(screen.getByRole("button"));
    });

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it("accepts another press after onPress has settled", async () => {
    const onPress = jest.fn(() => Promise.resolve());
    await renderWithProviders(<Button label="Save" onPress={onPress} />);

    await pressButton("Save");
    await pressButton("Save");

    expect(onPress).toHaveBeenCalledTimes(2);
  });
});

describe("useSchemaForm", () => {
  function EmailForm({ onSave }: { onSave: (email: string) => void }) {
    const form = useSchemaForm(userFieldsSchema.pick({ email: true }), { email: "" });
    return (
      <Screen
        actionBar={
          <Button label="Save" onPress={form.handleSubmit(({ email }) => onSave(email))} />
        }
      >
        <FormTextField control={form.control} name="email" label="Email" />
      </Screen>
    );
  }

  async function submitEmail(email: string, onSave = jest.fn()) {
    await renderWithProviders(<EmailForm onSave={onSave} />);
    await userEvent.paste(screen.getByLabelText("Email"), email);
    await pressButton("Save");
  }

  it("shows a translated message for an invalid field", async () => {
    await submitEmail("ana@");

    expect(screen.getByRole("alert")).toHaveTextContent("Enter an email such as name@example.com.");
  });

  it("submits the schema's normalized output", async () => {
    const onSave = jest.fn();

    await submitEmail(" Ana@Example.com ", onSave);

    expect(onSave).toHaveBeenCalledWith("ana@example.com");
  });
});

describe("DateField inside a sheet", () => {
  async function openCalendar(onChange = jest.fn()) {
    await renderWithProviders(
      <Sheet visible title="Export" onClose={jest.fn()}>
        <DateField
          label="From"
          value={null}
          today="2027-01-08"
          minDate="2027-01-05"
          onChange={onChange}
        />
      </Sheet>,
    );
    await pressButton(/^From/);
  }

  it("returns the chosen day as a calendar date", async () => {
    const onChange = jest.fn();
    await openCalendar(onChange);

    await pressButton("Next month");
    await pressButton("Monday 15 February 2027");

    expect(onChange).toHaveBeenCalledWith("2027-02-15");
  });

  it("disables a day before minDate", async () => {
    await openCalendar();

    expect(screen.getByRole("button", { name: "Monday 4 January 2027" })).toBeDisabled();
  });
});

describe("SelectField", () => {
  it("filters a long option list by the search text", async () => {
    const options = Array.from({ length: 12 }, (_, index) => ({
      value: index,
      label: `Crew ${index}`,
    }));
    await renderWithProviders(
      <SelectField label="Crew" options={options} value={null} onChange={jest.fn()} />,
    );
    await pressButton(/^Crew/);

    await userEvent.paste(screen.getByRole("searchbox"), "11");

    expect(screen.getByRole("radio")).toHaveTextContent(/Crew 11/);
  });
});

describe("useDiscardGuard", () => {
  const Stack = createNativeStackNavigator();

  function EditorScreen() {
    const navigation = useNavigation();
    const { discardSheetProps, allowLeaving } = useDiscardGuard(true);
    return (
      <Screen header={<StackHeader title="Editor" />}>
        <Button
          label="Save"
          onPress={() => {
            allowLeaving();
            navigation.goBack();
          }}
        />
        <DiscardSheet {...discardSheetProps} />
      </Screen>
    );
  }

  beforeEach(() =>
    renderWithProviders(
      <NavigationContainer
        initialState={{ index: 1, routes: [{ name: "List" }, { name: "Editor" }] }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="List" component={Screen} />
          <Stack.Screen name="Editor" component={EditorScreen} />
        </Stack.Navigator>
      </NavigationContainer>,
    ),
  );

  it("stays on the screen when the user keeps editing", async () => {
    await pressButton("Back");
    await pressButton("Keep editing");

    expect(screen.getByText("Editor")).toBeOnTheScreen();
  });

  it("leaves the screen when the user discards the changes", async () => {
    await pressButton("Back");
    await pressButton("Discard changes");

    expect(screen.queryByText("Editor")).not.toBeOnTheScreen();
  });

  it("leaves without confirmation after allowLeaving", async () => {
    await pressButton("Save");

    expect(screen.queryByText("Editor")).not.toBeOnTheScreen();
  });
});

describe("useToast", () => {
  function AssignButton({ onUndo }: { onUndo: () => void }) {
    const { showToast } = useToast();
    return (
      <Button
        label="Assign"
        onPress={() => showToast("Assigned", { label: "Undo", onPress: onUndo })}
      />
    );
  }

  it("calls the toast's action when it is pressed", async () => {
    const onUndo = jest.fn();
    await renderWithProviders(<AssignButton onUndo={onUndo} />);

    await pressButton("Assign");
    await pressButton("Undo");

    expect(onUndo).toHaveBeenCalledTimes(1);
  });
});
