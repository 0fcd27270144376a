import { useEffect, useEffectEvent, useRef } from 'react';
import type { ScannerProps } from './scanner.types';

declare const BarcodeDetector: new () => {
  detect(source: HTMLVideoElement): Promise<{ rawValue: string }[]>;
};

/** Only the browser's own detector will do: expo-camera's fallback downloads its decoder, and so fails offline. */
export const canScan = 'BarcodeDetector' in globalThis && 'mediaDevices' in navigator;

const PAUSE_MS = 150;

async function scan(video: HTMLVideoElement, onCode: ScannerProps['onCode'], signal: AbortSignal) {
  const stream = await navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } });
  try {
    const detector = new BarcodeDetector();
    video.srcObject = stream;
    if (!signal.aborted) await video.play();
    while (!signal.aborted) {
      for (const { rawValue } of await detector.detect(video)) onCode(rawValue);
      await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
    }
  } finally {
    for (const track of stream.getTracks()) track.stop();
  }
}

export function Scanner({ onCode, onFailure }: ScannerProps) {
  const video = useRef<HTMLVideoElement>(null);
  const found = useEffectEvent(onCode);
  const failed = useEffectEvent(onFailure);
  useEffect(() => {
    if (!video.current) return undefined;
    const closing = new AbortController();
    scan(video.current, (data) => found(data), closing.signal).catch(
      () => closing.signal.aborted || failed(),
    );
    return () => closing.abort();
  }, []);
  return (
    <video ref={video} muted playsInline style={{ width: '100%', height: '100%', objectFit: 'cover' }} />
  );
}
