import { RESOURCES } from '@/i18n/i18n';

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

test.each(Object.keys(RESOURCES).filter((language) => language !== 'en'))(
  '%s has the same keys and placeholders as English',
  (language) => {
    expect(getPlaceholders(RESOURCES[language])).toEqual(getPlaceholders(RESOURCES.en));
  },
);
