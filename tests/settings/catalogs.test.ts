import { messages as englishMessages } from '@/src/generated/messages/en';
import { messages as japaneseMessages } from '@/src/generated/messages/ja';
import { SOURCE_TOPICS } from '@/src/screens/settings/sourceTopics';

const JAPANESE_CHARACTER = /[\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Han}]/u;

/** A compiled message is a list of texts and of `[name, type, options]` placeholders. */
function listTokens(message) {
  return message.flatMap((token) => {
    if (typeof token === 'string') return [token];
    const [name, , options = {}] = token;
    return [{ name }, ...Object.values(options).filter(Array.isArray).flatMap(listTokens)];
  });
}

function getText(message) {
  return listTokens(message)
    .filter((token) => typeof token === 'string')
    .join('');
}

function listPlaceholderNames(message) {
  return [...new Set(listTokens(message).flatMap(({ name }) => name ?? []))].sort();
}

it('translates every message but the citations and the app’s name', () => {
  const citationIds = SOURCE_TOPICS.flatMap(({ citations }) => citations).flatMap(({ publisher, detail }) => [
    publisher.id,
    detail.id,
  ]);

  const untranslatedTexts = Object.keys(englishMessages)
    .filter((id) => !citationIds.includes(id))
    .map((id) => getText(japaneseMessages[id]))
    .filter((text) => /[a-z]{3}/.test(text) && !JAPANESE_CHARACTER.test(text) && text !== 'Tenmoon');

  expect(untranslatedTexts).toEqual([]);
});

it('keeps the placeholders of every message', () => {
  const listAllNames = (messages) =>
    Object.keys(englishMessages).map((id) => listPlaceholderNames(messages[id]));

  expect(listAllNames(japaneseMessages)).toEqual(listAllNames(englishMessages));
});

it('has no Japanese word that reassures or tells the user to wait', () => {
  const texts = Object.values(japaneseMessages).map(getText);

  expect(texts.filter((text) => /大丈夫|問題(あり|な)|正常|心配(あり|いり)|様子を見/.test(text))).toEqual([]);
});
