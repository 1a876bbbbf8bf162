/** Stands in for `Connectivity` and for `AppLifecycle`. */
export class ControlledSignal {
  private readonly listeners = new Set<(value: boolean) => void>();

  subscribe(onChange: (value: boolean) => void): () => void {
    this.listeners.add(onChange);
    return () => this.listeners.delete(onChange);
  }

  emit(value: boolean): void {
    this.listeners.forEach((listener) => listener(value));
  }
}
