import {
  MAX_READING_VALUE,
  parseReadingValue,
  readingSchema,
  siteFieldsSchema,
  validateReadings,
} from "@meterway/domain";
import type { Precision, Reading, Site, SiteFields } from "@meterway/domain";
import type { TFunction } from "i18next";
import { z } from "zod";
import { formatCoordinates, parseCoordinates } from "./coordinateText";

type ReadingValues = Record<keyof Reading, string>;

export interface SiteValues {
  address: string;
  supplyPointId: string | null;
  meterSerial: string | null;
  lastReadings: ReadingValues[];
  accessNotes: string | null;
  contactPhone: string | null;
  coordinates: string;
  precision: Precision;
}

/** The part that the site form and the job form share. */
export interface SiteFormValues {
  site: SiteValues;
}

export const BLANK_READING: ReadingValues = { register: "", value: "", unit: "" };

export const BLANK_SITE: SiteValues = {
  address: "",
  supplyPointId: "",
  meterSerial: "",
  lastReadings: [],
  accessNotes: "",
  contactPhone: "",
  coordinates: "",
  precision: "approximate",
};

export function toSiteValues(site: Site, formatValue: (value: number) => string): SiteValues {
  return {
    address: site.address,
    supplyPointId: site.supplyPointId ?? "",
    meterSerial: site.meterSerial ?? "",
    lastReadings: site.lastReadings.map((reading) => ({
      ...reading,
      value: formatValue(reading.value),
    })),
    accessNotes: site.accessNotes ?? "",
    contactPhone: site.contactPhone ?? "",
    coordinates: formatCoordinates(site),
    precision: site.precision,
  };
}

function createReadingsSchema(t: TFunction<"jobs">): z.ZodType<Reading[], ReadingValues[]> {
  const valueSchema = z.string().transform((text, context) => {
    const parsedValue = parseReadingValue(text);
    if (parsedValue.status === "valid") {
      return parsedValue.value;
    }
    context.addIssue(t(`readings.errors.${parsedValue.status}`, { maximum: MAX_READING_VALUE }));
    return z.NEVER;
  });

  return z.array(readingSchema.extend({ value: valueSchema })).superRefine((readings, context) => {
    for (const { readingIndex = 0 } of validateReadings(readings, "readings")) {
      const message = t("readings.errors.duplicateRegister");
      context.addIssue({ code: "custom", path: [readingIndex, "register"], message });
    }
  });
}

export function createSiteSchema(t: TFunction<"jobs">): z.ZodType<SiteFields, SiteValues> {
  return siteFieldsSchema
    .omit({ lat: true, lng: true })
    .extend({
      lastReadings: createReadingsSchema(t),
      coordinates: z
        .string()
        .trim()
        .refine((text) => text === "" || parseCoordinates(text) !== null, t("position.invalid")),
    })
    .transform(({ coordinates, ...fields }) => ({
      ...fields,
      ...(parseCoordinates(coordinates) ?? { lat: null, lng: null }),
    }));
}
