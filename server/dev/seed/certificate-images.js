import sharp from 'sharp';

/** Resolves to a JPEG of an invented document. */
export function drawCertificate(title) {
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="840" height="560">
    <rect width="840" height="560" fill="#FFFBEF"/>
    <rect x="24" y="24" width="792" height="512" fill="none" stroke="#27794A" stroke-width="8"/>
    <text x="420" y="150" font-family="sans-serif" font-size="52" text-anchor="middle" fill="#27794A">${title}</text>
    <path d="M100 230h640M100 290h640M100 350h420M100 410h280" stroke="#C9CED4" stroke-width="16"/>
    <circle cx="660" cy="410" r="70" fill="none" stroke="#C73A2C" stroke-width="10"/>
    <path d="M660 372l22 68-58-42h72l-58 42z" fill="#C73A2C"/>
  </svg>`;
  return sharp(Buffer.from(drawing)).jpeg().toBuffer();
}
