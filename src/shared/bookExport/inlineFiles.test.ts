import { xml } from '@/src/shared/book/markup';
import { createTestStorage } from '@/tests/support/testStorage';
import { inlineFiles } from './inlineFiles';

async function inlineMarkup({ source }) {
  const { fileSystem } = await createTestStorage();
  for (const fileName of ['1.jpg', 'heading.ttf'])
    fileSystem.writeFile(`${fileSystem.cacheDirectoryUri}/${fileName}`, new Uint8Array([0, 255, 1]));
  return (await inlineFiles(fileSystem, fileSystem.cacheDirectoryUri, source)).trimEnd();
}

it('inlines an image', async () => {
  expect(await inlineMarkup(xml`<img src="1.jpg"/>`)).toBe('<img src="data:image/jpeg;base64,AP8B"/>');
});

it('inlines a font', async () => {
  expect(await inlineMarkup(xml`src: url("heading.ttf");`)).toBe('src: url("data:font/ttf;base64,AP8B");');
});

it('writes one character reference for each code point outside ASCII', async () => {
  expect(await inlineMarkup(xml`<p>aé赤👶</p>`)).toBe('<p>a&#233;&#36196;&#128118;</p>');
});

it.each(['1.jpg', '<img src="1.jpg"/>', 'url("heading.ttf")'])(
  'leaves the user’s text %s as text',
  async (text) => {
    const markup = xml`<p title="${text}">${text}</p>`;

    expect(await inlineMarkup(markup)).toBe(markup.source);
  },
);
