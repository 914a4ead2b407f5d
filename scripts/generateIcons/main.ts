import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { findChromiumPath } from '../chromium';
import { CANVAS_SIZE, drawBackground, drawHeart, drawLogo, type LogoColors } from './artwork';

const OUTPUT_DIRECTORY = 'assets/images';

const ON_DARK: LogoColors = { bicycle: '#FFFFFF', heartTop: '#86F5B6', heartBottom: '#35D07C' };
const ON_LIGHT: LogoColors = { bicycle: '#0B5D3B', heartTop: '#45DE88', heartBottom: '#1FA866' };
const GRAYSCALE: LogoColors = { bicycle: '#A6A6A6', heartTop: '#FFFFFF', heartBottom: '#E6E6E6' };
const ALPHA_ONLY: LogoColors = { bicycle: '#FFFFFFA6', heartTop: 'white', heartBottom: 'white' };
const GREEN_BACKGROUND = drawBackground('#12794D', '#08452C');

/** Android guarantees only a centered circle of 66 dp in an adaptive icon of 108 dp. */
const ADAPTIVE_SCALE = 0.6;
/** watchOS masks its icon to a circle. */
const WATCH_SCALE = 0.88;

const IMAGES: Record<string, string> = {
  'icon.png': GREEN_BACKGROUND + drawLogo(ON_DARK, 1),
  'icon-dark.png': drawLogo(ON_DARK, 1),
  'icon-tinted.png': drawBackground('black', 'black') + drawLogo(GRAYSCALE, 1),
  'watch-icon.png': GREEN_BACKGROUND + drawLogo(ON_DARK, WATCH_SCALE),
  'adaptive-icon-background.png': GREEN_BACKGROUND,
  'adaptive-icon-foreground.png': drawLogo(ON_DARK, ADAPTIVE_SCALE),
  'adaptive-icon-monochrome.png': drawLogo(ALPHA_ONLY, ADAPTIVE_SCALE),
  'splash.png': drawLogo(ON_LIGHT, 1),
  'splash-dark.png': drawLogo(ON_DARK, 1),
  // The bicycle is illegible at 24 dp.
  'notification-icon.png': drawHeart('white', 'translate(512 490) scale(9)'),
};

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    const page = await browser.newPage({ viewport: { width: CANVAS_SIZE, height: CANVAS_SIZE } });
    for (const [fileName, svgContent] of Object.entries(IMAGES)) {
      await page.setContent(`
        <body style="margin: 0">
          <svg style="display: block" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">${svgContent}</svg>
        </body>`);
      const outputPath = join(OUTPUT_DIRECTORY, fileName);
      await page.screenshot({ path: outputPath, omitBackground: true });
      console.log(outputPath);
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
