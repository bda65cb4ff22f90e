import fc from 'fast-check';
import { unescape } from 'html-escaper';
import decodeQrCode from 'jsqr';
import { expect, test } from 'vitest';

import { renderCertificateHtml } from '../../src/learning/certificateHtml';

const VERIFY_URL = 'https://api.arzi.test/certificates/7K2M-9QXD-41TB';
const TEXT_KEYS = [
  'issuer',
  'heading',
  'beforeName',
  'beforeCourse',
  'courseTitle',
  'date',
  'codeLabel',
  'codeHint',
  'disclaimer',
];

function renderWithText(text, verifyUrl = VERIFY_URL) {
  return renderCertificateHtml(
    { holderName: text, verifyCode: text, verifyUrl },
    Object.fromEntries(TEXT_KEYS.map((key) => [key, text])),
    'en',
  );
}

test('no field can add markup', () => {
  const countMarkupCharacters = (html) => html.match(/[<>"]/g).length;
  const expectedCount = countMarkupCharacters(renderWithText('Asha'));
  const unit = fc.constantFrom('<script>', '</p>', '"', "'", '&amp;', '$&', '</head>', 'आशा', ' ');
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      const html = renderWithText(text, `${VERIFY_URL}${text}`);
      expect(countMarkupCharacters(html)).toBe(expectedCount);
      expect(unescape(/dir="auto">(.*?)<\/p>/.exec(html)[1])).toBe(text);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('the QR code decodes to the verification link', () => {
  const [, moduleCount, path] = /class="verification">.*?viewBox="0 0 (\d+).*?<path d="(.*?)"/.exec(
    renderWithText('Asha'),
  );
  const darkModules = new Set(path.match(/(?<=M)\d+,\d+/g));
  const scale = 4;
  const width = moduleCount * scale;
  const pixels = Uint8ClampedArray.from({ length: width * width * 4 }, (_, byteIndex) => {
    const pixelIndex = Math.floor(byteIndex / 4);
    const position = [pixelIndex % width, pixelIndex / width].map((value) =>
      Math.floor(value / scale),
    );
    return darkModules.has(position.join()) ? 0 : 255;
  });
  expect(decodeQrCode(pixels, width, width).data).toBe(VERIFY_URL);
});
