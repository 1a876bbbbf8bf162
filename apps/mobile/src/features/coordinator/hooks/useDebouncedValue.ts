import { useEffect, useState } from "react";

const TYPING_DELAY_MS = 200;

/**
 * Follows `value` once typing pauses. `useDeferredValue` is no substitute: FlashList mutates its
 * layout while rendering, and throws after React discards a deferred render.
 */
export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), TYPING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}

/** Delays a change of `query`. Any other change applies at once. */
export function useDebouncedFilters<Filters extends { query: string }>(filters: Filters): Filters {
  const debouncedFilters = useDebouncedValue(filters);
  return debouncedFilters.query === filters.query ? filters : debouncedFilters;
}
