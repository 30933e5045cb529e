/** Writes the app icons, the notification icon and the launch logos into android/ and ios/. */
import { writeFile } from 'node:fs/promises';

import { chromium, type Page } from '@playwright/test';

import { darkColors, lightColors } from '@/theme/colors';
import { logo } from '@/theme/logo';

import { getChromiumOptions } from '../../dev/chromium';
import { type Artwork, type BitmapArtwork, buildSvg, buildVectorDrawable } from './artwork';

const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const ANDROID_LEGACY_ICON_SIZE = 48;
const ANDROID_ADAPTIVE_ICON_SIZE = 108;
const ANDROID_NOTIFICATION_ICON_SIZE = 24;

const IOS_ASSET_DIRECTORY = 'ios/Ebba/Images.xcassets';
const IOS_SCALES = [2, 3];
const IOS_ICON_SIZES = [20, 29, 40, 60];
const IOS_STORE_ICON_SIZE = 1024;

/** The size at which Android 12 draws a splash icon; the other launch screens match it. */
const LAUNCH_LOGO_SIZE = 288;

const PRIMARY_COLORS = { light: lightColors.primary, dark: darkColors.primary };
const ICON_COLORS = { sunColor: logo.sunColor, waterColor: lightColors.background };
const MONOCHROME_COLORS = { sunColor: '#FFFFFF', waterColor: '#FFFFFF' };

const ICON_VIEWPORT_SIZE = 84;
/** Android masks an adaptive or splash icon to the central two thirds of its drawable. */
const MASKED_VIEWPORT_SIZE = ICON_VIEWPORT_SIZE * 1.5;
const NOTIFICATION_VIEWPORT_SIZE = 64;

function createIconArtwork(cornerRadius: number): BitmapArtwork {
  return {
    ...ICON_COLORS,
    viewportSize: ICON_VIEWPORT_SIZE,
    background: { color: PRIMARY_COLORS.light, cornerRadius },
  };
}

function createLaunchArtwork(waterColor: string): Artwork {
  return { sunColor: logo.sunColor, waterColor, viewportSize: MASKED_VIEWPORT_SIZE };
}

async function writePng(
  page: Page,
  path: string,
  artwork: BitmapArtwork,
  pixelSize: number,
): Promise<void> {
  await page.setViewportSize({ width: pixelSize, height: pixelSize });
  await page.goto(`data:image/svg+xml,${encodeURIComponent(buildSvg(artwork))}`);
  // The App Store rejects an icon with an alpha channel, which `omitBackground` adds.
  const isOpaque = artwork.background?.cornerRadius === 0;
  await page.screenshot({ path, omitBackground: !isOpaque });
}

async function writeVectorDrawable(name: string, artwork: Artwork, sizeDp: number): Promise<void> {
  const path = `${ANDROID_RESOURCE_DIRECTORY}/drawable/${name}.xml`;
  await writeFile(path, buildVectorDrawable(artwork, sizeDp));
}

async function writeAndroidDrawables(): Promise<void> {
  const foreground = { ...ICON_COLORS, viewportSize: MASKED_VIEWPORT_SIZE };
  const monochrome = { ...MONOCHROME_COLORS, viewportSize: MASKED_VIEWPORT_SIZE };
  const notification = { ...MONOCHROME_COLORS, viewportSize: NOTIFICATION_VIEWPORT_SIZE };
  const launchLogo = createLaunchArtwork('@color/ebba_primary');
  await writeVectorDrawable('ic_launcher_foreground', foreground, ANDROID_ADAPTIVE_ICON_SIZE);
  await writeVectorDrawable('ic_launcher_monochrome', monochrome, ANDROID_ADAPTIVE_ICON_SIZE);
  await writeVectorDrawable('ic_notification', notification, ANDROID_NOTIFICATION_ICON_SIZE);
  await writeVectorDrawable('launch_logo', launchLogo, LAUNCH_LOGO_SIZE);
}

async function writeAndroidLegacyIcons(page: Page): Promise<void> {
  const squareIcon = createIconArtwork(ICON_VIEWPORT_SIZE / 6);
  const roundIcon = createIconArtwork(ICON_VIEWPORT_SIZE / 2);
  for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
    const directory = `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}`;
    const pixelSize = ANDROID_LEGACY_ICON_SIZE * scale;
    await writePng(page, `${directory}/ic_launcher.png`, squareIcon, pixelSize);
    await writePng(page, `${directory}/ic_launcher_round.png`, roundIcon, pixelSize);
  }
}

async function writeIosIcons(page: Page): Promise<void> {
  const directory = `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset`;
  const icon = createIconArtwork(0);
  for (const size of IOS_ICON_SIZES) {
    for (const scale of IOS_SCALES) {
      await writePng(page, `${directory}/icon-${size}@${scale}x.png`, icon, size * scale);
    }
  }
  await writePng(page, `${directory}/icon-${IOS_STORE_ICON_SIZE}.png`, icon, IOS_STORE_ICON_SIZE);
}

async function writeIosLaunchLogos(page: Page): Promise<void> {
  for (const [colorScheme, primaryColor] of Object.entries(PRIMARY_COLORS)) {
    for (const scale of IOS_SCALES) {
      const path = `${IOS_ASSET_DIRECTORY}/LaunchLogo.imageset/${colorScheme}@${scale}x.png`;
      await writePng(page, path, createLaunchArtwork(primaryColor), LAUNCH_LOGO_SIZE * scale);
    }
  }
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumOptions());
  try {
    const page = await browser.newPage();
    await writeAndroidDrawables();
    await writeAndroidLegacyIcons(page);
    await writeIosIcons(page);
    await writeIosLaunchLogos(page);
  } finally {
    await browser.close();
  }
}

generateIcons().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
