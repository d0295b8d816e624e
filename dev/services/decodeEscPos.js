// Interprets ESC/POS bytes as a printer does. It shares no code with the app's encoder.
const LF = 0x0a;
const INITIAL_STYLE = {
  alignment: 'left',
  isBold: false,
  isInverted: false,
  scaleX: 1,
  scaleY: 1,
};

/** Returns the printed lines: each has a `style`, and `text` or `qrCode` with `moduleDots`. */
export function decodeEscPos(bytes) {
  const lines = [];
  const qrSymbol = {};
  let style = INITIAL_STYLE;
  let encoding = 'latin1';
  let textBytes = [];
  let offset = 0;

  const readByte = () => bytes[offset++];
  const updateStyle = changes => (style = { ...style, ...changes });
  const decodeText = data =>
    new TextDecoder(encoding).decode(Uint8Array.from(data));

  function feedLines(lineCount) {
    for (let index = 0; index < lineCount; index++) {
      lines.push({ style, text: decodeText(textBytes) });
      textBytes = [];
    }
  }

  function runQrFunction() {
    const [, lengthLow, lengthHigh] = [readByte(), readByte(), readByte()];
    const [, functionCode, parameter, ...data] = Array.from(
      { length: lengthLow + lengthHigh * 256 },
      readByte,
    );
    if (functionCode === 67) {
      qrSymbol.moduleDots = parameter;
    } else if (functionCode === 80) {
      qrSymbol.qrCode = decodeText(data);
    } else if (functionCode === 81) {
      lines.push({ style, ...qrSymbol });
    }
  }

  function selectCharacterSize(size) {
    updateStyle({ scaleX: Math.floor(size / 16) + 1, scaleY: (size % 16) + 1 });
  }

  const commands = {
    '\x1b@': () => updateStyle(INITIAL_STYLE),
    '\x1bE': () => updateStyle({ isBold: readByte() === 1 }),
    '\x1ba': () =>
      updateStyle({ alignment: ['left', 'center', 'right'][readByte()] }),
    '\x1bd': () => feedLines(readByte()),
    '\x1c&': () => (encoding = 'gb18030'),
    '\x1d!': () => selectCharacterSize(readByte()),
    '\x1d(': runQrFunction,
    '\x1dB': () => updateStyle({ isInverted: readByte() === 1 }),
    '\x1dV': () => (offset += 2),
  };

  while (offset < bytes.length) {
    const byte = readByte();
    if (byte === LF) {
      feedLines(1);
    } else if (byte >= 0x20) {
      textBytes.push(byte);
    } else if (offset < bytes.length) {
      const command = String.fromCharCode(byte, readByte());
      if (!commands[command]) {
        throw new Error(`unknown command (${JSON.stringify(command)})`);
      }
      commands[command]();
    }
  }
  return lines;
}
