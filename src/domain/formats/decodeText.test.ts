import { completeJob } from '../jobs/job';
import { decodeText } from './decodeText';

const GERMAN = '11.5,48.1,Brücke an der Schule in den Bergen und die Straße\n';

function decodeBytes(bytes: Uint8Array, encoding?: string): string {
  return completeJob(decodeText(bytes, encoding)).text;
}

test.each([
  ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${GERMAN}`)],
  ['Latin-1', Buffer.from(GERMAN, 'latin1')],
  ['UTF-16LE', Buffer.from(`\ufeff${GERMAN}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\ufeff${GERMAN}`, 'utf16le').swap16()],
  ['UTF-16LE without a byte order mark', Buffer.from(GERMAN, 'utf16le')],
])('%s is detected', (_encoding, bytes) => {
  expect(decodeBytes(bytes)).toBe(GERMAN);
});

test.each(['Café on the station road', 'Estación de la carretera', 'Brücke an der Schule'])(
  'UTF-8 with the single accent in "%s" is not taken for Latin-1',
  (text) => {
    expect(decodeBytes(Buffer.from(text))).toBe(text);
  },
);

test('an accent far into a long file decides the encoding', () => {
  const text = '11.5,48.1,Bridge\n'.repeat(30_000) + GERMAN;

  expect(decodeBytes(Buffer.from(text, 'latin1')).slice(-GERMAN.length)).toBe(GERMAN);
});

test('UTF-8 is read as such under an outdated XML declaration', () => {
  const text = '<?xml version="1.0" encoding="Windows-1250"?><gpx><wpt><name>Łódź';

  expect(decodeBytes(Buffer.from(text))).toBe(text);
});

test('characters that straddle two chunks survive', () => {
  const text = '€'.repeat(200_000);

  expect(decodeBytes(Buffer.from(text))).toBe(text);
});

test('a chosen encoding overrides detection', () => {
  expect(decodeBytes(Uint8Array.of(0xa3, 0xf3, 0x64, 0x9f), 'windows-1250')).toBe('Łódź');
});

test('an encoding that the device lacks is named in the error', () => {
  expect(() => decodeBytes(Buffer.from('text'), 'utf-32')).toThrow(
    /utf-32 encoding cannot be read/,
  );
});
