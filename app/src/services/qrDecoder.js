/** A phone's decoder is part of the camera module. */
export function prepareQrDecoder() {}
