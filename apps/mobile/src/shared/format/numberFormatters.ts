import type { Language } from "../i18n";

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
const GIGABYTE = 1024 * MEGABYTE;

export interface NumberFormatters {
  /** 4,986 */
  formatCount: (count: number) => string;
  /** 5042.5 m³. Digits are not grouped, as on the dial. */
  formatReading: (value: number, unit?: string) => string;
  /** 240 m, 1.2 km */
  formatDistance: (distanceM: number) => string;
  /** 212 kB */
  formatByteSize: (byteCount: number) => string;
}

export function createNumberFormatters(language: Language): NumberFormatters {
  const integerFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 0 });
  const decimalFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });
  const readingFormat = new Intl.NumberFormat(language, {
    useGrouping: false,
    maximumFractionDigits: 6,
  });

  return {
    formatCount: (count) => integerFormat.format(count),
    formatReading: (value, unit = "") => `${readingFormat.format(value)} ${unit}`.trim(),
    formatDistance: (distanceM) =>
      Math.round(distanceM) < 1000
        ? `${integerFormat.format(distanceM)} m`
        : `${decimalFormat.format(distanceM / 1000)} km`,
    formatByteSize: (byteCount) => {
      if (byteCount < MEGABYTE) {
        return `${Math.ceil(byteCount / KILOBYTE)} kB`;
      }
      return byteCount < GIGABYTE
        ? `${decimalFormat.format(byteCount / MEGABYTE)} MB`
        : `${decimalFormat.format(byteCount / GIGABYTE)} GB`;
    },
  };
}
