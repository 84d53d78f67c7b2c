/** Renders the app's icons into apps/mobile/assets. */
import { buildNailOutline, getShapeGeometry } from "@halfmoon/engine";
import { chromium } from "@playwright/test";
import { findChromiumPath } from "./chromium.ts";

const NAIL_LENGTH = 178;
const OUTLINE = buildNailOutline(getShapeGeometry("almond", NAIL_LENGTH));
const HALF_MOON = "M-33 -22A36 36 0 0 1 33 -22C24 -11 12 -8 0 -8C-12 -8 -24 -11 -33 -22Z";
const GLOSS = "M-29 -58C-40 -80 -36 -116 -15 -148C-26 -116 -30 -86 -29 -58Z";

const COLOR_MARK = `
  <linearGradient id="rose">
    <stop stop-color="#93324f"/><stop offset=".4" stop-color="#c25a79"/><stop offset="1" stop-color="#8f304d"/>
  </linearGradient>
  <clipPath id="nail"><path d="${OUTLINE}"/></clipPath>
  <path d="${OUTLINE}" fill="url(#rose)"/>
  <circle cy="2" r="41" fill="#f6cdd6" clip-path="url(#nail)"/>
  <path d="${GLOSS}" fill="#fff" opacity=".75"/>`;

const SILHOUETTE_MARK = `<path d="${OUTLINE}${HALF_MOON}${GLOSS}" fill="#fff" fill-rule="evenodd"/>`;

/** `markHeight` is a fraction of the image. Android masks an adaptive icon to its central 61%. */
const ICONS = [
  { name: "icon", pixelSize: 1024, mark: COLOR_MARK, markHeight: 0.7, background: "#fcf3f1" },
  { name: "adaptive-icon", pixelSize: 1024, mark: COLOR_MARK, markHeight: 0.48 },
  { name: "monochrome-icon", pixelSize: 1024, mark: SILHOUETTE_MARK, markHeight: 0.48 },
  { name: "splash-icon", pixelSize: 1024, mark: COLOR_MARK, markHeight: 0.62 },
  { name: "notification-icon", pixelSize: 96, mark: SILHOUETTE_MARK, markHeight: 0.92 },
];

const browser = await chromium.launch({ executablePath: findChromiumPath() });
for (const { name, pixelSize, mark, markHeight, background = "transparent" } of ICONS) {
  const side = NAIL_LENGTH / markHeight;
  const viewBox = `${-side / 2} ${-(side + NAIL_LENGTH) / 2} ${side} ${side}`;
  const page = await browser.newPage({ viewport: { width: pixelSize, height: pixelSize } });
  await page.setContent(
    `<body style="margin:0;background:${background}"><svg display="block" viewBox="${viewBox}">${mark}</svg>`,
  );
  await page.screenshot({ path: `apps/mobile/assets/${name}.png`, omitBackground: true });
}
await browser.close();
