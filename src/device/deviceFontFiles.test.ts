import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { deviceFontFiles } from './deviceFontFiles';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));

it("reads the font asset's local file", async () => {
  const file = new File(Paths.cache, 'font.ttf');
  file.write(new Uint8Array([0, 1, 0, 0]));
  Asset.fromModule.mockReturnValue({ downloadAsync: async () => ({ localUri: file.uri }) });

  expect([...(await deviceFontFiles.readHeadingFont())]).toEqual([0, 1, 0, 0]);
});
