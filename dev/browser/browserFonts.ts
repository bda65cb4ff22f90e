import type { Services } from '@/services/platform/services';

/**
 * In a browser, expo-font rebuilds one style sheet for each font that it adds, which discards the
 * earlier fonts and fetches them again at first use. A web export's font asset is its URL.
 */
export const loadBrowserFonts: Services['loadFonts'] = async (assetsByFamily) => {
  await Promise.all(
    Object.entries(assetsByFamily).map(([family, url]) => {
      const fontFace = new FontFace(family, `url("${url}")`);
      document.fonts.add(fontFace);
      return fontFace.load();
    }),
  );
};
