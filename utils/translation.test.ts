import en from '../assets/locales/en.json';
import ja from '../assets/locales/ja.json';

/** Maps each key to its placeholders. A plural counts as its `other` form. */
function listPlaceholders(messages) {
  const text = messages.other ?? messages;
  if (typeof text === 'string') {
    return new Set(text.match(/%\{\w+\}/g));
  }
  return Object.fromEntries(
    Object.entries(messages).map(([key, value]) => [key, listPlaceholders(value)]),
  );
}

it('has the same keys and placeholders in English and Japanese', () => {
  expect(listPlaceholders(ja)).toEqual(listPlaceholders(en));
});
