import createQrEncoder from 'qrcode-generator';

/** The blank border that a scanner needs, in modules. */
const QUIET_ZONE = 4;

/** An SVG document, black on white in any theme. `url` must be ASCII. */
export function renderQrSvg(url: string): string {
  const encoder = createQrEncoder(0, 'M');
  encoder.addData(url);
  encoder.make();
  return encoder.createSvgTag({ cellSize: 1, margin: QUIET_ZONE, scalable: true });
}
