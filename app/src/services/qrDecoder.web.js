import { prepareZXingModule } from 'barcode-detector/ponyfill';

/** Left alone, the browser's decoder would come from a CDN. */
export function prepareQrDecoder() {
  prepareZXingModule({ overrides: { locateFile: (name) => new URL(name, document.baseURI).href } });
}
