import { concatBytes, equalBytes } from '@noble/curves/utils.js';
import { randomBytes as systemRandomBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import * as bac from '../../chip/access/bac.js';
import { parseTypedKey } from '../../chip/access/typedKey.js';
import { encodeTlv, findTag } from '../../chip/tlv.js';
import {
  INSTRUCTION,
  NO_DATA,
  readUint16,
  SHORT_LE_MAX,
  STATUS,
  uint16,
} from '../../chip/transport/apdu.js';
import { FILE_ID, SELECT_BY, TRAVEL_APPLICATION } from '../../chip/transport/files.js';
import { SECURE_CLASS, SECURE_TAG, secureSession } from '../../chip/transport/secureMessaging.js';

const refuse = (status) => ({ status, data: NO_DATA });
const accept = (data = NO_DATA) => ({ status: STATUS.ok, data });

function decodeCommand(bytes) {
  const [cla, ins, p1, p2] = bytes;
  const data = bytes.length > 5 ? bytes.subarray(5, 5 + bytes[4]) : NO_DATA;
  return { cla, ins, p1, p2, data, header: bytes.subarray(0, 4) };
}

/**
 * A passport chip with Basic Access Control, as a `transceive` function. `files` holds bytes by
 * name (`sod`, `dg1`, ...), and none of them can be read before `key` is proved.
 */
export function createChip({ key, files, randomBytes = systemRandomBytes }) {
  const cipher = bac.accessCipher(key);
  let nonce, session, selected;

  function authenticate({ data }) {
    const reader = nonce && bac.openToken(cipher, data, nonce);
    const chip = reader && { nonce, secret: randomBytes(bac.KEY_LENGTH) };
    nonce = null;
    if (!reader) return refuse(STATUS.authenticationFailed);
    session = secureSession(...bac.sessionKeys(chip, reader));
    return accept(bac.sealToken(cipher, chip, reader.nonce));
  }

  function select({ p1, data }) {
    if (p1 === SELECT_BY.name) {
      return equalBytes(data, TRAVEL_APPLICATION) ? accept() : refuse(STATUS.fileNotFound);
    }
    if (!session) return refuse(STATUS.accessDenied);
    selected = files[Object.keys(FILE_ID).find((name) => FILE_ID[name] === readUint16(data))];
    return selected ? accept() : refuse(STATUS.fileNotFound);
  }

  function readBinary({ p1, p2, le }) {
    if (!session || !selected) return refuse(STATUS.accessDenied);
    const offset = readUint16([p1, p2]);
    if (offset >= selected.length) return refuse(STATUS.wrongOffset);
    return accept(selected.subarray(offset, offset + le));
  }

  const handlers = {
    [INSTRUCTION.getChallenge]: () => accept((nonce = randomBytes(bac.NONCE_LENGTH))),
    [INSTRUCTION.externalAuthenticate]: authenticate,
    [INSTRUCTION.select]: select,
    [INSTRUCTION.readBinary]: readBinary,
  };
  const run = (command) => handlers[command.ins]?.(command) ?? refuse(STATUS.unknownInstruction);

  // As on a real chip, a plain command or a badly sealed one ends the session.
  function runPlain(command) {
    session = null;
    return run(command);
  }

  function runSecure(command) {
    let opened;
    try {
      opened = session.open(command.data, command.header);
    } catch {
      session = null;
      return refuse(STATUS.secureMessagingWrong);
    }
    const le = findTag(opened.objects, SECURE_TAG.le)?.value[0] || SHORT_LE_MAX;
    const { status, data } = run({ ...command, data: opened.data, le });
    const clear = encodeTlv(SECURE_TAG.status, uint16(status));
    return { status, data: session.seal({ data, clear }) };
  }

  return async (bytes) => {
    const command = decodeCommand(bytes);
    const { data, status } = command.cla === SECURE_CLASS ? runSecure(command) : runPlain(command);
    return concatBytes(data, uint16(status));
  };
}

/** What `createChip` needs, from a specimen in its JSON form. */
export const specimenContents = ({ printed, files }) => ({
  key: parseTypedKey(printed).key,
  files: Object.fromEntries(
    Object.entries(files).map(([name, text]) => [name, base64.decode(text)]),
  ),
});
