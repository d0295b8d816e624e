// Encodes laid-out lines as ESC/POS commands.
import { gbk } from 'iconv-lite/codecs';

/**
 * @typedef {object} PaperLine One line of `text`, or a QR code of the ASCII text `qrCode`.
 * @property {string} [text] Has no control characters, and fits the paper.
 * @property {string} [qrCode]
 * @property {'normal' | 'tall' | 'large'} [size] `tall` doubles the height, `large` the width too.
 * @property {boolean} [isBold]
 * @property {boolean} [isCentered]
 * @property {boolean} [isInverted] White on black.
 */

const LF = 0x0a;
const ESC = 0x1b;
const FS = 0x1c;
const GS = 0x1d;

const INITIALIZE = [ESC, 0x40];
const SELECT_CHINESE_MODE = [FS, 0x26];
const FEED_TO_TEAR_BAR = [ESC, 0x64, 4];
// A printer without a cutter ignores this command.
const CUT_PAPER = [GS, 0x56, 0x42, 0];
const FULL_WIDTH_QUESTION_MARK = [0xa3, 0xbf];
const CHARACTER_SIZES = { normal: 0x00, tall: 0x01, large: 0x11 };
const QR_MODULE_DOTS = 5;

/** GBK is the two-byte part of GB18030. Many printers misprint the four-byte part. */
function encodeCharacter(character) {
  const bytes = Array.from(gbk.encode(character));
  return character <= '~' || bytes.length === 2
    ? bytes
    : FULL_WIDTH_QUESTION_MARK;
}

function encodeText(text) {
  return Array.from(text).flatMap(encodeCharacter);
}

function encodeQrFunction(functionCode, parameters) {
  const length = parameters.length + 2;
  const lengthBytes = [length % 256, Math.floor(length / 256)];
  return [GS, 0x28, 0x6b, ...lengthBytes, 0x31, functionCode, ...parameters];
}

function encodeQrCode(text) {
  return [
    encodeQrFunction(0x43, [QR_MODULE_DOTS]),
    encodeQrFunction(0x45, [0x31]), // Error correction level M
    encodeQrFunction(0x50, [0x30, ...encodeText(text)]), // Store
    encodeQrFunction(0x51, [0x30]), // Print
  ].flat();
}

function encodeStyle({ size = 'normal', isBold, isCentered, isInverted }) {
  return [
    [ESC, 0x61, isCentered ? 1 : 0],
    [ESC, 0x45, isBold ? 1 : 0],
    [GS, 0x21, CHARACTER_SIZES[size]],
    [GS, 0x42, isInverted ? 1 : 0],
  ];
}

function encodeLine(line, previousLine = {}) {
  const previousCommands = encodeStyle(previousLine);
  const changedCommands = encodeStyle(line).filter(
    (command, index) => command[2] !== previousCommands[index][2],
  );
  const content = line.qrCode
    ? encodeQrCode(line.qrCode)
    : [...encodeText(line.text), LF];
  return [...changedCommands.flat(), ...content];
}

/** @param {PaperLine[]} lines */
export function encodePaper(lines) {
  return [
    INITIALIZE,
    SELECT_CHINESE_MODE,
    ...lines.map((line, index) => encodeLine(line, lines[index - 1])),
    FEED_TO_TEAR_BAR,
    CUT_PAPER,
  ].flat();
}
