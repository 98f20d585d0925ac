import { getLocales } from 'expo-localization';
import { builtIn, loaders } from './bundles';
import { i18n } from './i18n';
import { chooseLanguage, restoreLanguage } from './language';
import { describe as wordsFor } from './problems';

/** Each key's path, with the placeholders of its text. */
function shapeOf(strings, path = '') {
  return Object.entries(strings).flatMap(([key, value]) => {
    if (typeof value !== 'string') return shapeOf(value, `${path}${key}.`);
    const placeholders = new Set(value.match(/{{.*?}}/g)?.sort());
    return `${path}${key} ${value ? [...placeholders].join(' ') : 'is empty'}`;
  });
}

test.each([...Object.keys(builtIn), ...Object.keys(loaders.en)])(
  'the Portuguese %s strings have every key and placeholder of the English',
  async (namespace) => {
    const english = builtIn[namespace] ?? (await loaders.en[namespace]()).default;
    const portuguese = (await loaders['pt-BR'][namespace]()).default;
    expect(shapeOf(portuguese).sort()).toEqual(shapeOf(english).sort());
  },
);

test('the app speaks the first of the device’s languages that it knows, unless told', async () => {
  getLocales.mockReturnValue(['fr-FR', 'pt-PT', 'en-GB'].map((languageTag) => ({ languageTag })));
  await restoreLanguage();
  expect(i18n.t('save')).toBe('Salvar');
  expect(wordsFor({ code: 'too_long', values: { max: 2000 } })).toContain('2.000');

  await chooseLanguage('en');
  await restoreLanguage();
  expect(i18n.t('save')).toBe('Save');
});

test('a problem code from a newer server still reads as a sentence', () => {
  expect(wordsFor('not_invented_yet')).toBe(i18n.t('failure.unexpected'));
});
