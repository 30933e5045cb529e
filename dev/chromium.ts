import which from 'which';

/** Returns Playwright launch options for the Chromium in CHROMIUM_PATH, or else on PATH. */
export function getChromiumOptions() {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    args: ['--disable-gpu', '--disable-quic'],
  };
}
