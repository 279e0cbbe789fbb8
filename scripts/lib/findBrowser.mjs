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
  const { CHROMIUM_PATH, PATH = '', PROGRAMFILES, LOCALAPPDATA } = process.env;
  if (CHROMIUM_PATH) {
    if (!existsSync(CHROMIUM_PATH)) throw new Error(`CHROMIUM_PATH names ${CHROMIUM_PATH}, which does not exist`);
    return CHROMIUM_PATH;
  }
  return [
    ...PATH.split(delimiter).flatMap((folder) => COMMANDS.map((command) => join(folder, command))),
    '/Applications/Chromium.app/Contents/MacOS/Chromium',
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
    ...[PROGRAMFILES, process.env['PROGRAMFILES(X86)'], LOCALAPPDATA]
      .filter(Boolean)
      .map((folder) => join(folder, 'Google', 'Chrome', 'Application', 'chrome.exe')),
  ].find((path) => existsSync(path));
}
