import QRCode from 'qrcode';

/** A request's `url` as an SVG QR code that fills the element it is put in. */
export const qrSvg = (url) => QRCode.toString(url, { type: 'svg', errorCorrectionLevel: 'M' });
