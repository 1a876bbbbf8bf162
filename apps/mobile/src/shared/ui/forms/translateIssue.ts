import type { TFunction } from "i18next";
import type { z } from "zod";

function translateFormatIssue(format: string, t: TFunction): string {
  switch (format) {
    case "email":
      return t("validation.email");
    case "date":
      return t("validation.date");
    // Ids come from a select field.
    case "guid":
      return t("validation.choiceRequired");
    default:
      return t("validation.invalid");
  }
}

/** Returns the message that a form shows for a zod issue. */
export function translateIssue(issue: z.core.$ZodRawIssue, t: TFunction): string {
  switch (issue.code) {
    case "invalid_type":
      return t(issue.expected === "number" ? "validation.number" : "validation.required");
    case "invalid_value":
      return t("validation.choiceRequired");
    case "invalid_format":
      return translateFormatIssue(issue.format, t);
    case "too_small": {
      const minimum = Number(issue.minimum);
      if (issue.origin === "string") {
        return minimum === 1 ? t("validation.required") : t("validation.tooShort", { minimum });
      }
      return issue.origin === "array"
        ? t("validation.choiceRequired")
        : t("validation.tooSmall", { minimum });
    }
    case "too_big":
      return t(issue.origin === "string" ? "validation.tooLong" : "validation.tooLarge", {
        maximum: Number(issue.maximum),
      });
    default:
      return t("validation.invalid");
  }
}
