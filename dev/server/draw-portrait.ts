import sharp from 'sharp';

/** Draws a made-up face as a JPEG, to stand in for a portrait. */
export function drawPortrait({ hasLongHair }: { hasLongHair: boolean }): Promise<Buffer> {
  const portrait = `<svg xmlns="http://www.w3.org/2000/svg" width="320" height="320" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="#DBEAFE"/>
    <rect x="27" y="16" width="46" height="${hasLongHair ? 66 : 38}" rx="22" fill="#1F2937"/>
    <path d="M14 100a36 28 0 0 1 72 0z" fill="#B45309"/>
    <rect x="43" y="60" width="14" height="19" rx="7" fill="#B57A50"/>
    <ellipse cx="50" cy="47" rx="17" ry="20" fill="#C68B5E"/>
    <circle cx="43" cy="45" r="1.8"/><circle cx="57" cy="45" r="1.8"/>
    <path d="M44 56q6 5 12 0" fill="none" stroke="#7C2D12" stroke-width="1.6" stroke-linecap="round"/>
  </svg>`;
  return sharp(Buffer.from(portrait)).jpeg().toBuffer();
}
