import { printToFileAsync } from 'expo-print';
import { devicePrinter } from './devicePrinter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const FORMAT = { width: 420, height: 595, margin: 40 };

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 });
});

afterEach(() => jest.useRealTimers());

it('returns the URI of the PDF', async () => {
  expect(await devicePrinter.printToPdf('<p>Text</p>', FORMAT)).toBe('file:///cache/Print/1.pdf');
});

it("prints with the page format and without the phone's text size", async () => {
  await devicePrinter.printToPdf('<p>Text</p>', FORMAT);

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p>Text</p>',
    width: 420,
    height: 595,
    margins: { top: 40, right: 40, bottom: 40, left: 40 },
    textZoom: 100,
  });
});

it('rejects after two minutes if the native call never settles', async () => {
  jest.mocked(printToFileAsync).mockReturnValue(new Promise(() => undefined));

  const printing = devicePrinter.printToPdf('<p>Text</p>', FORMAT);
  jest.advanceTimersByTime(120_000);

  await expect(printing).rejects.toThrow('Printing exceeded 120000 ms');
});
