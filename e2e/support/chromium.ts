import type { LaunchOptions } from '@playwright/test';
import which from 'which';

// Each window would preload two address bar pages and a spare process, at about 1 s of CPU time per browser context.
const UNUSED_FEATURES = ['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup', 'SpareRendererForSitePerProcess'];

// Chromium reads only the last --disable-features, so it must repeat what Playwright disables.
const PLAYWRIGHT_DISABLED_FEATURES = [
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
  'TcpPortRandomizationWin',
  'ThirdPartyStoragePartitioning',
];

export const launchOptions: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: [
    '--disable-gpu',
    // A page lives for seconds, so the optimizing compilers cost more CPU time than they save.
    '--js-flags=--no-maglev --no-turbofan',
    `--disable-features=${[...UNUSED_FEATURES, ...PLAYWRIGHT_DISABLED_FEATURES].join()}`,
  ],
};
