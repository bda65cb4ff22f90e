import { MAX_BAR_FONT_SCALE } from '../../src/constants/theme';

const MAX_LENGTH_IN_PIXELS = 60;
const TAB_BAR_SELECTOR = ':has(> [role=tablist]:first-child + [role=button]) > [role]';
const COLLAPSED_TITLE_SELECTOR = '[role=banner] [aria-hidden]';
const BODY_FONT_SIZE = 14;
/** The sizes that `getMaxFontScale` limits. */
const HEADING_FONT_SIZES = [20, 28];

const SCALING_RULES = Array.from({ length: MAX_LENGTH_IN_PIXELS }, (_, length) =>
  ['font-size', 'line-height'].map(
    (property) =>
      `[style*="${property}: ${length}px"]:not([style*=Ionicons]) { ${property}: calc(${length}px * var(--scale)) !important }`,
  ),
).flat();

/**
 * Imitates a phone's text size setting, from the next page load. react-native-web reports a constant
 * `fontScale` of 1 and ignores `maxFontSizeMultiplier`, so both are supplied here.
 */
export async function emulateFontScale(page, scale) {
  const rules = [
    ...SCALING_RULES,
    `:root { --scale: ${scale} }`,
    `${TAB_BAR_SELECTOR} { --scale: ${Math.min(scale, MAX_BAR_FONT_SCALE)} }`,
    `${COLLAPSED_TITLE_SELECTOR} { --scale: 1 }`,
    ...HEADING_FONT_SIZES.map(
      (size) =>
        `[style*="font-size: ${size}px"] { --scale: ${1 + ((scale - 1) * BODY_FONT_SIZE) / size} }`,
    ),
  ];
  await page.addInitScript((css) => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(css);
    document.adoptedStyleSheets = [sheet];
  }, rules.join('\n'));
  await page.route('**/*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale:1,', `fontScale:${scale},`);
    await route.fulfill({ response, body });
  });
}
