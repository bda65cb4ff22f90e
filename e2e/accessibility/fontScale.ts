import { MAX_BAR_FONT_SCALE } from '../../src/constants/theme';

const MAX_LENGTH_IN_PIXELS = 60;
/** A title bar, or the tab bar with its More button. */
const BAR_SELECTOR =
  ':is([role=banner], :has(> [role=tablist]:first-child + [role=button]:last-child))';

function buildScalingRules(scope, scale) {
  return Array.from({ length: MAX_LENGTH_IN_PIXELS }, (_, length) =>
    ['font-size', 'line-height'].map(
      (property) =>
        `${scope} [style*="${property}: ${length}px"]:not([style*=ionicons]) { ${property}: ${length * scale}px !important }`,
    ),
  ).flat();
}

/**
 * Imitates a phone's text size setting, from the next page load. react-native-web reports a constant
 * `fontScale` of 1 and ignores `maxFontSizeMultiplier`, so both are supplied here.
 */
export async function emulateFontScale(page, scale) {
  const rules = [
    ...buildScalingRules('', scale),
    ...buildScalingRules(BAR_SELECTOR, Math.min(scale, MAX_BAR_FONT_SCALE)),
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
