import { TRANSLATION_LOADERS } from '@/i18n/i18n';

/** Replaces each string with the sorted names of its placeholders. */
function getPlaceholders(resource) {
  if (typeof resource === 'string') {
    // A singular form may spell the count out.
    return [...new Set(resource.match(/{{.+?}}/g))].filter((name) => name !== '{{count}}').sort();
  }
  return Object.fromEntries(
    Object.entries(resource).map(([key, value]) => [key, getPlaceholders(value)]),
  );
}

test.each(Object.keys(TRANSLATION_LOADERS).filter((language) => language !== 'en'))(
  '%s has the same keys and placeholders as English',
  async (language) => {
    expect(getPlaceholders(await TRANSLATION_LOADERS[language]())).toEqual(
      getPlaceholders(await TRANSLATION_LOADERS.en()),
    );
  },
);
