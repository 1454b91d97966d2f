// Renders each SVG in src/assets/images to a PNG beside it.
// Usage: node scripts/renderAppImages.js <path of the Chromium executable>
const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('playwright-core');

const IMAGE_DIRECTORY = path.join(__dirname, '../src/assets/images');
const IMAGE_SIZE_PX = 1024;

async function renderAppImages(executablePath) {
  const browser = await chromium.launch({ executablePath });
  try {
    const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } });
    for (const fileName of fs.readdirSync(IMAGE_DIRECTORY).filter((name) => name.endsWith('.svg'))) {
      const svgPath = path.join(IMAGE_DIRECTORY, fileName);
      await page.setContent(`<body style="margin: 0">${fs.readFileSync(svgPath, 'utf8')}</body>`);
      await page.screenshot({ path: svgPath.replace(/\.svg$/, '.png'), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

renderAppImages(process.argv[2]);
