/** Writes the icons in apps/mobile/assets. Run it with `npx tsx dev/assets/generateAppIcons.ts`. */
import path from "node:path";
import sharp from "sharp";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../apps/mobile/assets");
const TEAL = "#0f766e";
const MINT = "#5eead4";

/** Draws the pin of `MeterwayMark` around the centre of a 100 × 100 canvas. */
function drawMark(scale: number, arcColor = MINT, needleColor = TEAL): string {
  return `<g transform="translate(50 50) scale(${(scale * 100) / 84}) translate(-42 -42)" stroke-linecap="round">
    <path d="M42 72C30 60 20 49 20 36a22 22 0 0 1 44 0c0 13-10 24-22 36Z" fill="#fff"/>
    <path d="M31.5 43.5a13.5 13.5 0 1 1 21 0" fill="none" stroke="${arcColor}" stroke-width="4"/>
    <path d="m42 37 7-9" stroke="${needleColor}" stroke-width="3.5"/>
    <circle cx="42" cy="37" r="4" fill="${needleColor}"/>
  </g>`;
}

/** Android uses only the alpha channel of these icons, so the dial is cut out. */
function drawSilhouette(scale: number): string {
  return `<mask id="mark">${drawMark(scale, "#000", "#000")}</mask>
    <rect width="100" height="100" fill="#fff" mask="url(#mark)"/>`;
}

const ICONS = [
  {
    name: "icon",
    size: 1024,
    content: `<rect width="100" height="100" fill="${TEAL}"/>${drawMark(1)}`,
  },
  {
    name: "splash-icon",
    size: 1024,
    content: `<rect width="100" height="100" rx="28" fill="${TEAL}"/>${drawMark(1)}`,
  },
  // Launchers may crop everything outside the central 61%.
  { name: "adaptive-icon", size: 1024, content: drawMark(0.66) },
  { name: "monochrome-icon", size: 1024, content: drawSilhouette(0.66) },
  { name: "notification-icon", size: 96, content: drawSilhouette(1.25) },
];

async function generateAppIcons(): Promise<void> {
  for (const { name, size, content } of ICONS) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${content}</svg>`;
    await sharp(Buffer.from(svg))
      .png({ compressionLevel: 9 })
      .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
  }
}

void generateAppIcons();
