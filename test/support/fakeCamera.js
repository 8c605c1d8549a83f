import { writeFileSync } from 'node:fs';
import QRCode from 'qrcode';

const [WIDTH, HEIGHT] = [960, 960];
const [BLACK, WHITE, NO_COLOUR] = [16, 235, 128];
const QUIET_ZONE = 4;

/** Chromium's flags for a camera that films `file`. It reads the file when a page opens it. */
export const cameraFlags = (file) => [
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${file}`,
];

function drawQr(luma, text) {
  const { modules } = QRCode.create(text, { errorCorrectionLevel: 'L' });
  const scale = Math.floor((HEIGHT * 0.8) / (modules.size + 2 * QUIET_ZONE));
  const side = modules.size * scale;
  const [left, top] = [(WIDTH - side) >> 1, (HEIGHT - side) >> 1];
  for (let y = 0; y < side; y++) {
    for (let x = 0; x < side; x++) {
      const dark = modules.get(Math.floor(y / scale), Math.floor(x / scale));
      if (dark) luma[(top + y) * WIDTH + left + x] = BLACK;
    }
  }
}

/** Writes a Y4M film that shows each text's QR code for a second, in a loop; '' is a blank wall. */
export function filmQrCodes(file, texts) {
  const chroma = Buffer.alloc((WIDTH * HEIGHT) / 2, NO_COLOUR);
  const frames = texts.flatMap((text) => {
    const luma = Buffer.alloc(WIDTH * HEIGHT, WHITE);
    if (text) drawQr(luma, text);
    return Array(5)
      .fill([Buffer.from('FRAME\n'), luma, chroma])
      .flat();
  });
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\n`);
  writeFileSync(file, Buffer.concat([header, ...frames]));
}
