import sharp from 'sharp';

/** Draws a made-up card as a JPEG, to stand in for a photographed document. */
export function drawDocument(title: string, lines: string[] = [], width = 1280): Promise<Buffer> {
  const details = lines.map(
    (line, idx) => `<text x="250" y="${185 + idx * 44}" font-size="24">${escapeXml(line)}</text>`,
  );
  const card = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 640 420" font-family="sans-serif">
    <rect width="640" height="420" fill="#6B5B4B"/>
    <rect x="30" y="30" width="580" height="360" rx="20" fill="#F6F3E8"/>
    <rect x="30" y="56" width="580" height="60" fill="#1E3A8A"/>
    <text x="60" y="96" font-size="28" font-weight="bold" fill="white">${escapeXml(title)}</text>
    <rect x="60" y="150" width="160" height="200" fill="#CBD5E1"/>
    <circle cx="140" cy="225" r="42" fill="#64748B"/>
    <path d="M72 350a68 72 0 0 1 136 0z" fill="#64748B"/>
    ${details.join('')}
    <text x="250" y="350" font-size="22" fill="#B91C1C">SPECIMEN</text>
  </svg>`;
  return sharp(Buffer.from(card)).resize(width).jpeg().toBuffer();
}

function escapeXml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}
