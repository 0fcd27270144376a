// Draws the icons: a section sign under a gazette's heavy rule and over a road's broken line.
import { mkdirSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { root } from './run.ts';

interface Picture {
  size: number;
  /** The share of the side that the mark takes; masks and launchers crop the rest. */
  scale: number;
  sign: string;
  rules?: string;
  ground?: string;
}

const onAccent = { sign: '#FAF6EE', ground: '#8A1F2B' };

const PICTURES: Record<string, Picture> = {
  'assets/icon.png': { size: 1024, scale: 0.72, ...onAccent },
  'assets/adaptive.png': { size: 1024, scale: 0.46, sign: onAccent.sign },
  'assets/splash.png': { size: 1024, scale: 0.7, sign: '#8A1F2B', rules: '#1F1A16' },
  'assets/splash-dark.png': { size: 1024, scale: 0.7, sign: '#F0A09C', rules: '#EDE5D8' },
  'assets/notification.png': { size: 96, scale: 0.92, sign: '#FFFFFF' },
  'public/icons/192.png': { size: 192, scale: 0.72, ...onAccent },
  'public/icons/512.png': { size: 512, scale: 0.72, ...onAccent },
  'public/icons/maskable.png': { size: 512, scale: 0.6, ...onAccent },
};

const svgOf = ({ scale, sign, rules = sign, ground = 'none' }: Picture) => `
  <svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">
    <rect x="-50" y="-50" width="100" height="100" fill="${ground}" />
    <g transform="scale(${scale})" stroke="${rules}">
      <path d="M-38 -46.5h76" stroke-width="7" />
      <text y="24" font-family="Literata" font-size="78" text-anchor="middle" fill="${sign}" stroke="none">§</text>
      <path d="M-38 47.5h76" stroke-width="5" stroke-dasharray="18 11" />
    </g>
  </svg>`;

const typeface = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/literata/600SemiBold/Literata_600SemiBold.ttf',
);

for (const [name, picture] of Object.entries(PICTURES)) {
  const file = join(root, 'apps/mobile', name);
  const drawing = new Resvg(svgOf(picture), {
    fitTo: { mode: 'width', value: picture.size },
    font: { fontFiles: [typeface], loadSystemFonts: false },
  });
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, drawing.render().asPng());
}
