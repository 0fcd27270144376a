import type { ContentPack } from '@traffic-law/api/content';

// Both files are written by scripts/bundlePack.ts before a phone build.
export const bundledManifest: ContentPack = require('../../assets/pack/manifest.json');
export const bundledAsset: number = require('../../assets/pack/pack.db');
