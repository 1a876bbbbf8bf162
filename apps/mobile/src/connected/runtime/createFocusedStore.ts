import type { AppStore } from "../../store/reduxStore";

interface ScreenFocus {
  isFocused: () => boolean;
  addListener: (event: "focus", listener: () => void) => () => void;
}

/** Returns a view of `store` whose state changes only while the screen is focused. */
export function createFocusedStore(store: AppStore, screen: ScreenFocus): AppStore {
  let state = store.getState();
  return {
    ...store,

    getState() {
      if (state !== store.getState() && screen.isFocused()) {
        state = store.getState();
      }
      return state;
    },

    subscribe(listener) {
      const unsubscribeFromFocus = screen.addListener("focus", listener);
      const unsubscribeFromStore = store.subscribe(() => {
        if (screen.isFocused()) {
          listener();
        }
      });
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromStore();
      };
    },
  };
}
