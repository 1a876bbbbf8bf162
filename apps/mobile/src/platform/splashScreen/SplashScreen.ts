export interface SplashScreen {
  /** The splash screen stays until this is called. */
  hide(): void;
}
