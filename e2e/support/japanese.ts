import { messages as englishMessages } from '@/src/generated/messages/en';
import { messages as japaneseMessages } from '@/src/generated/messages/ja';

/** The names that no single message yields without ambiguity, such as those with a date or a count. */
const COMPOSED_NAMES = {
  '/^Mon, Jun 23/': /^6月23日/,
  '/^Wed, Aug 20/': /^8月20日/,
  '/^Fri, Oct 10/': /^10月10日/,
  '/June 23/': /6月23日/,
  '/Jun 23/': /6月23日/,
  '/April 26/': /4月26日/,
  '/^Type for Tue, Mar 4/': /^3月4日.*の写真の種類/,
  '/^Type of photo 1/': /^写真1の種類/,
  '/^Photo 1,/': /^写真1,/,
  '/^Month 7 of 10/': /^妊娠7か月/,
  '/^Weeks 24–27/': /24〜27週/,
  '/^Weeks \\d/': /^\d+〜\d+週/,
  '/^Preview: Month/': /^プレビュー：妊娠/,
  '/^1 week, Booked/': /^1週間.*予約済み/,
  '/^Add an appointment in 2 weeks/': /^2週間後の予約を追加/,
  '/^Clinic visit, Today/': /^健診.*今日/,
  '/^Belly, 12 weeks/': /^おなか.*12週/,
  '/^\\d+ over/': /^上\d+/,
  '/59 s/': /59秒/,
  '/photos were found/': /写真が\d+枚見つかりました/,
  '/^2 photos need a date/': /^日付が必要な写真が2枚/,
  '/^Save without/': /入れずに保存しますか/,
  '/usual range.+/i': /目安の範囲を見る|体重増加の目安/,
  '/^The birth/': /^出産の記録/,
  '/^Your baby/': /^赤ちゃん,/,
  '/^Your babies/': /^赤ちゃん,/,
  '/^Hana/': /^Hana,/,
  Version: /バージョン/,
  Ounces: /^オンス$/,
  Feet: /^フィート$/,
  'Show the names': /名前を表示/,
  'No new photos': /新しい写真はありません/,
  'Keep a copy': /記録をバックアップ/,
  '4 weeks': /4週間/,
  'Add 7 photos': /7枚.*追加/,
  'Add 9 photos': /9枚.*追加/,
  'Add 11 photos': /11枚.*追加/,
  '7 photos added': /7枚.*追加しました/,
  'Add to 1 day': /1日分/,
  'Add to 3 days': /3日分/,
};

/** A compiled message is a list of texts and of `[name]` placeholders. */
const MESSAGES = Object.keys(englishMessages).map((id) => ({
  english: englishMessages[id],
  japanese: japaneseMessages[id],
}));

const escapePattern = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
const getText = (tokens) => tokens.map((token) => (typeof token === 'string' ? token : '…')).join('');

function buildSource(tokens, getPlaceholderSource) {
  return tokens
    .map((token) => (typeof token === 'string' ? escapePattern(token) : getPlaceholderSource(token[0])))
    .join('');
}

/** Returns the pattern sources of `text` itself, which may be the user's, and of each message that yields it. */
function listTextSources(text) {
  const sources = MESSAGES.filter(({ english }) => /[a-z]{2}/.test(getText(english))).flatMap(
    ({ english, japanese }) => {
      const names = english.filter(Array.isArray).map(([name]) => name);
      const values = new RegExp(`^${buildSource(english, () => '(.+)')}$`).exec(text)?.slice(1);
      if (!values) return [];
      return buildSource(japanese, (name) => `(${listTextSources(values[names.indexOf(name)]).join('|')})`);
    },
  );
  return [escapePattern(text), ...sources];
}

function listPatternSources(pattern) {
  const anchor = pattern.source.startsWith('^') ? '^' : '';
  const matches = MESSAGES.filter(({ english }) => pattern.test(getText(english)));
  return [pattern.source, ...matches.map(({ japanese }) => anchor + buildSource(japanese, () => '.*'))];
}

/** Returns the pattern that finds in Japanese what `name`, a string or a pattern, finds in English. */
function translateName(name, { exact } = {}) {
  if (name === undefined) return undefined;
  if (String(name) in COMPOSED_NAMES) return COMPOSED_NAMES[String(name)];
  if (typeof name !== 'string') return new RegExp(listPatternSources(name).join('|'));
  const source = listTextSources(name).join('|');
  return new RegExp(exact ? `^(${source})$` : source);
}

/** Makes the locators of `page` take English names, so that the same steps run on the Japanese app. */
export function translateLocators(page) {
  const getByRole = page.getByRole.bind(page);
  page.getByRole = (role, options = {}) =>
    getByRole(role, { ...options, name: translateName(options.name, options) });
  for (const method of ['getByText', 'getByLabel']) {
    const findElement = page[method].bind(page);
    page[method] = (name, options) => findElement(translateName(name, options));
  }
}
