import sharp from 'sharp';

import { buildWav } from '@bunchline/test/builders/media.ts';

const VOICE_DURATION_S = 9;
const PEDAL_STROKE_S = 0.8;
const CREAK_FREQUENCY_HZ = 620;
const WAVEFORM_LENGTH = 48;

function drawRider(x: number, y: number, scale: number, jerseyColor: string): string {
  return `
    <g transform="translate(${x} ${y}) scale(${scale}) rotate(-6)" fill="none" stroke="#17202b"
      stroke-linecap="round" stroke-linejoin="round">
      <circle cx="-50" cy="-34" r="33" stroke-width="5" />
      <circle cx="50" cy="-34" r="33" stroke-width="5" />
      <path d="M-50-34-8-30 36-78-22-78ZM-8-30-26-92M50-34 34-90h14q8 10-2 16" stroke-width="5" />
      <path d="M-24-100 6-68-6-28" stroke-width="14" />
      <path d="M-22-104 18-124" stroke="${jerseyColor}" stroke-width="24" />
      <path d="M20-120 28-98 48-92" stroke="${jerseyColor}" stroke-width="9" />
      <circle cx="40" cy="-138" r="12" fill="#f4f1ea" stroke="none" />
    </g>`;
}

/** Three riders on a ridge road at sunrise. */
export function drawPhoto(): Promise<Buffer> {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
      <linearGradient id="sky" x2="0" y2="1">
        <stop offset="0" stop-color="#4f7fb5" />
        <stop offset="0.35" stop-color="#e9b9a0" />
        <stop offset="0.55" stop-color="#ffd98a" />
      </linearGradient>
      <rect width="1200" height="900" fill="url(#sky)" />
      <circle cx="850" cy="390" r="140" fill="#fff4cf" opacity="0.3" />
      <circle cx="850" cy="390" r="66" fill="#fffbe8" />
      <path d="M0 470 170 340l120 70 160-130 210 170 110-30 150 50 160-90 120 60V900H0Z" fill="#a99bb3" />
      <path d="M0 560q200-110 400-30t400-10 400 10V900H0Z" fill="#7b8ca6" />
      <path d="M0 640q300-90 600-20t600-30V900H0Z" fill="#5d8283" />
      <path d="M0 800 1200 674V900H0Z" fill="#2d4f3c" />
      <path d="M0 812 1200 686" stroke="#4a4f57" stroke-width="30" />
      ${drawRider(270, 784, 1.15, '#f2c230')}
      ${drawRider(510, 759, 1.15, '#e2503c')}
      ${drawRider(750, 733, 1.15, '#f4f1ea')}
    </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

function getCreakLoudness(timeS: number): number {
  return 0.1 + 0.8 * Math.exp(-5 * (timeS % PEDAL_STROKE_S));
}

/** A bike that creaks once per pedal stroke. */
export function synthesizeVoiceMessage(): { bytes: Buffer; waveform: number[] } {
  return {
    bytes: buildWav(
      VOICE_DURATION_S,
      (timeS) => getCreakLoudness(timeS) ** 4 * Math.sin(2 * Math.PI * CREAK_FREQUENCY_HZ * timeS),
    ),
    waveform: Array.from({ length: WAVEFORM_LENGTH }, (_, index) =>
      Math.round(100 * getCreakLoudness((index * VOICE_DURATION_S) / WAVEFORM_LENGTH)),
    ),
  };
}
