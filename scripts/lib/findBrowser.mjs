import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome.exe'];
const INSTALL_LINES = {
  darwin: 'brew install --cask google-chrome',
  win32: 'winget install Google.Chrome',
};

export const NO_BROWSER_MESSAGE = `No Chromium or Chrome was found. Set CHROMIUM_PATH, or install one: ${
  INSTALL_LINES[process.platform] ?? 'sudo apt-get install chromium'
}`;

/** The path of Chromium or Chrome, if either is installed. */
export function findBrowser() {
  const named = process.env.CHROMIUM_PATH;
  if (named && !existsSync(named)) throw new Error(`CHROMIUM_PATH names ${named}, which does not exist`);
  if (named) return named;

  return [
    ...(process.env.PATH ?? '').split(delimiter).flatMap((folder) => COMMANDS.map((command) => join(folder, command))),
    '/Applications/Chromium.app/Contents/MacOS/Chromium',
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
    ...[process.env.PROGRAMFILES, process.env['PROGRAMFILES(X86)'], process.env.LOCALAPPDATA]
      .filter(Boolean)
      .map((folder) => join(folder, 'Google', 'Chrome', 'Application', 'chrome.exe')),
  ].find((path) => existsSync(path));
}
