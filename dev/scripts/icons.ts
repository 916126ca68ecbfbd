import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { launchOptions } from './chromium';

const RES = 'android/app/src/main/res';
const ASSETS = 'ios/Vereda/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

// Launchers show the middle two thirds of an adaptive icon; the others are cropped to match.
const CROPPED = 'svg { scale: 1.5 }';
const ROUND = `${CROPPED} div { border-radius: 50% }`;

const PICTURES: [path: string, side: number, css: string][] = [
  ...Object.entries(DENSITIES).map(([name, scale]): [string, number, string] => [
    `${RES}/mipmap-${name}/ic_launcher.png`,
    48 * scale,
    ROUND,
  ]),
  [`${RES}/mipmap-xxxhdpi/ic_launcher_foreground.png`, 432, '#sky { display: none }'],
  [
    `${RES}/mipmap-xxxhdpi/ic_launcher_monochrome.png`,
    432,
    '#sky, #near-hill { display: none } #far-hill { opacity: 0.3 }',
  ],
  [`${RES}/drawable-xxxhdpi/launch_mark.png`, 512, ROUND],
  [`${ASSETS}/AppIcon.appiconset/icon.png`, 1024, CROPPED],
  [`${ASSETS}/LaunchMark.imageset/mark.png`, 384, ROUND],
];

async function renderIcons() {
  const mark = readFileSync('src/assets/mark.svg', 'utf8');
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  for (const [path, side, css] of PICTURES) {
    await page.setViewportSize({ width: side, height: side });
    await page.setContent(
      `<style>div { position: fixed; inset: 0; overflow: hidden } ${css}</style><div>${mark}</div>`,
    );
    // The App Store refuses an icon with an alpha channel.
    await page.screenshot({ path, omitBackground: css !== CROPPED });
  }
  await browser.close();
}

renderIcons();
