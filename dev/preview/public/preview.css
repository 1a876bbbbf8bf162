html,
body,
#root {
  height: 100%;
  overflow: hidden;
}

#root {
  display: flex;
}

/* react-native-safe-area-context reads the insets from the padding of this probe element. */
body > div[style*="safe-area-inset-top"] {
  padding: 44px 0 16px !important;
}

input,
textarea {
  outline: none;
}

svg text {
  font-family: Roboto, system-ui, sans-serif;
}

* {
  scrollbar-width: none;
}

.device-notice {
  position: fixed;
  inset: 4px 8px auto;
  z-index: 10000;
  padding: 8px 12px;
  border-radius: 12px;
  background: #0f172a;
  color: #fff;
  font:
    12px Roboto,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  pointer-events: none;
}
