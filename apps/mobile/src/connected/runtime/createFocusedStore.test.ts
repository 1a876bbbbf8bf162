import { createFakePhone } from "../../../../../test/support/sync/fakePhone";
import { createFocusedStore } from "./createFocusedStore";

/** A screen that is not focused while a job is started. */
async function startJobBehindScreen() {
  const { phone, job } = await createFakePhone();
  const screen = { isFocused: jest.fn(() => false), addListener: jest.fn() };
  const focusedStore = createFocusedStore(phone.workspace.store, screen);
  const initialState = phone.state;
  const listener = jest.fn();
  focusedStore.subscribe(listener);
  await phone.startJob(job);
  return { phone, screen, focusedStore, initialState, listener };
}

it("notifies no listener while the screen is not focused", async () => {
  const { listener } = await startJobBehindScreen();
  expect(listener).not.toHaveBeenCalled();
});

it("keeps its state while the screen is not focused", async () => {
  const { focusedStore, initialState } = await startJobBehindScreen();
  expect(focusedStore.getState()).toBe(initialState);
});

it("has the current state in the render that precedes the focus event", async () => {
  const { phone, screen, focusedStore } = await startJobBehindScreen();
  screen.isFocused.mockReturnValue(true);
  expect(focusedStore.getState()).toBe(phone.state);
});
