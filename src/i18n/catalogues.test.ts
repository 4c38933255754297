import { flattenObject, mapValues, uniq } from 'es-toolkit';

import { de } from './locales/de';
import { en } from './locales/en';

function listPlaceholdersByKey(catalogue) {
  return mapValues(flattenObject(catalogue), (message) =>
    uniq(String(message).match(/{{(?!count}})\w+}}/g) ?? []).sort(),
  );
}

it('has the same keys and placeholders in English and German', () => {
  expect(listPlaceholdersByKey(de)).toEqual(listPlaceholdersByKey(en));
});

it('defines each error reason in one feature only', () => {
  const reasons = Object.values(en).flatMap(({ errors = {} }) => Object.keys(errors));

  expect(reasons).toEqual(uniq(reasons));
});
