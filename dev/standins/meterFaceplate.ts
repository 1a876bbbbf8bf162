export interface Meter {
  serial: string;
  /** Whole units are shown, padded with zeros to five digits. */
  reading: number;
  unit: string;
}

export const DEFAULT_METER: Meter = { serial: "21WM408817", reading: 5042, unit: "m³" };
export const FACEPLATE_BACKGROUND_COLOR = "#57534e";

/** Returns the printed text from top to bottom. */
export function getFaceplateLines({
  serial,
  reading,
  unit,
}: Meter): [serial: string, reading: string, rating: string] {
  const rating = /wh$/i.test(unit) ? "230V · 0,25-5(60)A" : "Q3 2,5 · R160 · T30";
  return [serial, String(Math.trunc(reading)).padStart(5, "0"), `${rating} · ${unit}`];
}

function drawText(text: string, attributes: string): string {
  const escapedText = text.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
  return `<text text-anchor="middle" ${attributes}>${escapedText}</text>`;
}

function drawCounter(digits: string): string {
  const cellWidth = 200 / digits.length;
  const cells = [...digits].map((digit, index) => {
    const left = index * cellWidth - 100;
    return `<rect x="${left + 2}" y="-33" width="${cellWidth - 4}" height="44" rx="3" fill="#262626"/>
      ${drawText(digit, `x="${left + cellWidth / 2}" y="1" font-size="32" fill="#fff"`)}`;
  });
  return `<rect x="-104" y="-38" width="208" height="54" rx="6" fill="#111"/>${cells.join("")}`;
}

/** Returns a 1600 × 1200 SVG document of a meter on a wall. */
export function drawMeterFaceplate(meter: Meter): string {
  const [serial, reading, rating] = getFaceplateLines(meter);
  const serialFontSize = Math.min(24, 340 / serial.length);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200" viewBox="-280 -210 560 420"
      font-family="Roboto Mono, Noto Sans Mono, DejaVu Sans Mono, Menlo, monospace">
    <rect x="-280" y="-210" width="560" height="420" fill="${FACEPLATE_BACKGROUND_COLOR}"/>
    <rect x="-280" y="-30" width="560" height="60" fill="#8a7a55"/>
    <rect x="-214" y="-44" width="428" height="88" rx="8" fill="#a8925c"/>
    <circle cy="7" r="178" fill="#000" opacity="0.2"/>
    <circle r="174" fill="#1e4f8c"/>
    <circle r="148" fill="#f1f0ea" stroke="#173e6f" stroke-width="3"/>
    ${drawText(serial, `y="-68" font-size="${serialFontSize}" font-weight="700" fill="#111"`)}
    ${drawCounter(reading)}
    ${drawText(rating, `y="52" font-size="16" font-family="Roboto, sans-serif" fill="#333"`)}
    <g fill="none" stroke="#b91c1c" stroke-width="2.5" stroke-linecap="round">
      <circle cy="98" r="23"/><path d="M0 98l12-13"/>
    </g>
  </svg>`;
}
