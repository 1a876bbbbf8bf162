export { FormattersProvider } from "./FormattersProvider";
export { createSearchMatcher, formatInitials, joinDetails } from "./text";
export { useFormatters, type Formatters } from "./useFormatters";
