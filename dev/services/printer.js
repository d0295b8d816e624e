// Stands in for a Bluetooth printer: draws the app's bytes as paper, and fails as the panel says.
import { delay } from 'es-toolkit';
import QRCode from 'qrcode';
import { encodePaper } from '../../src/services/escPos';
import { decodeEscPos } from './decodeEscPos';

const DEVICES = [
  { id: 'printer-58', name: 'PT-58 Portable', isPrinter: true },
  { id: 'printer-80', name: 'TP-80 Counter', isPrinter: true },
  { id: 'scale', name: 'Floor scale', isPrinter: false },
];
const COLUMN_COUNTS_BY_ID = { 'printer-58': 32, 'printer-80': 48 };
const LATENCY_MS = 200;
const PIXELS_PER_DOT = 2 / 3;

const faultSelect = document.getElementById('printer-fault');
const output = document.getElementById('printer-output');

function createFaultError(code) {
  return Object.assign(new Error(`simulated fault is ${code}`), { code });
}

async function simulateFault(codePattern) {
  await delay(LATENCY_MS);
  if (codePattern.test(faultSelect.value)) {
    throw createFaultError(faultSelect.value);
  }
}

function drawCharacter(character) {
  const element = document.createElement('span');
  element.textContent = character;
  element.style.setProperty('--columns', character <= '~' ? 1 : 2);
  return element;
}

function drawQrCode({ qrCode, moduleDots }) {
  const canvas = document.createElement('canvas');
  QRCode.toCanvas(canvas, qrCode, { margin: 0, scale: moduleDots });
  canvas.style.cssText = `width: ${canvas.width * PIXELS_PER_DOT}px`;
  canvas.title = qrCode;
  return canvas;
}

function drawLine({ style, ...line }) {
  const element = document.createElement('div');
  element.classList.toggle('inverted', style.isInverted);
  element.style.cssText = `
    text-align: ${style.alignment}; font-weight: ${style.isBold ? 700 : 400};
    --scale-x: ${style.scaleX}; --scale-y: ${style.scaleY}`;
  element.append(
    ...(line.qrCode ? [drawQrCode(line)] : [...line.text].map(drawCharacter)),
  );
  return element;
}

function showPaper(bytes, columnCount) {
  const paper = document.createElement('article');
  paper.className = 'paper';
  paper.style.setProperty('--column-count', columnCount);
  paper.append(...decodeEscPos(bytes).map(drawLine));
  output.prepend(paper);
  Object.assign(output, { hidden: false, scrollTop: 0 });
}

export const printer = {
  canEnableBluetooth: true,
  async enableBluetooth() {
    faultSelect.value = '';
  },
  async startScan(onDiscover) {
    await simulateFault(/^bluetooth_/);
    if (faultSelect.value !== 'printer_unreachable') {
      DEVICES.forEach(device => onDiscover(device));
    }
    return () => {};
  },
  async checkConnection(printerId) {
    await simulateFault(/^bluetooth_|^printer_unreachable$/);
    if (!COLUMN_COUNTS_BY_ID[printerId]) {
      throw createFaultError('printer_unsupported');
    }
  },
  async printLines(printerId, lines) {
    await printer.checkConnection(printerId);
    const bytes = encodePaper(lines);
    const isLost = faultSelect.value === 'printer_lost';
    showPaper(
      isLost ? bytes.slice(0, bytes.length / 2) : bytes,
      COLUMN_COUNTS_BY_ID[printerId],
    );
    if (isLost) {
      throw createFaultError('printer_lost');
    }
  },
};
