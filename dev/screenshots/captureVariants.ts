import { mkdir } from "node:fs/promises";
import path from "node:path";
import type { ElementHandle, Page, ViewportSize } from "@playwright/test";
import sharp from "sharp";
import { LANGUAGE_EVENT } from "../preview/automation";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../.output/screenshots");
const LAYOUT_DELAY_MS = 250;
const GAP_WIDTH = 12;
const SMALL_PHONE = { width: 360, height: 640 };

interface Variant {
  language: string;
  colorScheme: "light" | "dark";
  viewport: ViewportSize;
  textScale: number;
}

function listVariants(viewport: ViewportSize): [Variant, ...Variant[]] {
  const standard: Variant = { language: "en", colorScheme: "light", viewport, textScale: 1 };
  const dark: Variant = { ...standard, language: "it", colorScheme: "dark" };
  const small: Variant = { ...standard, language: "de", viewport: SMALL_PHONE };
  const isTablet = viewport.width > 2 * SMALL_PHONE.width;
  return isTablet ? [standard] : [standard, dark, small, { ...small, textScale: 1.3 }];
}

/** Runs in the page. Imitates the phone's text size setting, which leaves icons as they are. */
function scaleText(textScale: number): void {
  document.getElementById("text-scale")?.remove();
  if (textScale === 1) {
    return;
  }
  const rules = [...document.querySelectorAll("[dir=auto], input, textarea")].map(
    (element, index) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      element.setAttribute("data-text-index", String(index));
      return /material/i.test(fontFamily)
        ? ""
        : `[data-text-index="${index}"] {
           font-size: calc(${fontSize} * ${textScale}) !important;
           line-height: calc(${lineHeight} * ${textScale}) !important;
         }`;
    },
  );
  const style = document.createElement("style");
  document.head.append(Object.assign(style, { id: "text-scale", textContent: rules.join("") }));
}

/** Runs in the page. The margin brings the element's row or button into view with it. */
function revealElement(element: Element): void {
  if (element instanceof HTMLElement) {
    element.style.scrollMarginBlock = "40px";
  }
  element.scrollIntoView({ block: "nearest" });
}

async function applyVariant(page: Page, variant: Variant): Promise<void> {
  await page.setViewportSize(variant.viewport);
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.evaluate(
    ({ type, detail }) => window.dispatchEvent(new CustomEvent(type, { detail })),
    {
      type: LANGUAGE_EVENT,
      detail: variant.language,
    },
  );
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.evaluate(scaleText, variant.textScale);
}

/**
 * Saves the current screen as `<name>.png`, side by side: English, Italian in dark mode, German at
 * 360 × 640, and that with 130% text. A tablet gets only the first. Each keeps `anchor` in view.
 */
export async function captureVariants(
  page: Page,
  name: string,
  anchor?: ElementHandle<Element>,
): Promise<void> {
  const variants = listVariants(page.viewportSize() ?? SMALL_PHONE);
  const [standardVariant] = variants;
  const pictures: sharp.OverlayOptions[] = [];
  let left = 0;
  for (const variant of variants) {
    await applyVariant(page, variant);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await anchor?.evaluate(revealElement);
    pictures.push({ input: await page.screenshot(), left, top: 0 });
    left += variant.viewport.width + GAP_WIDTH;
  }
  await applyVariant(page, standardVariant);

  const size = { width: left - GAP_WIDTH, height: standardVariant.viewport.height };
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await sharp({ create: { ...size, channels: 3, background: "gray" } })
    .composite(pictures)
    .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
}

/** Saves one picture at once, for a state that would not outlast the variants, such as a drag. */
export async function captureMoment(page: Page, name: string): Promise<void> {
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
}

/** Waits for `text`, scrolls it into view, then captures the variants. */
export async function captureAtText(
  page: Page,
  text: string | RegExp,
  name: string,
): Promise<void> {
  const locator = page.getByText(text).filter({ visible: true }).first();
  await locator.scrollIntoViewIfNeeded();
  await captureVariants(page, name, await locator.evaluateHandle((element) => element));
}
