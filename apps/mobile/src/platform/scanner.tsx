import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import type { ScannerProps } from './scanner.types';

export const canScan = true;

/** The camera's picture, filling its parent and reading the barcodes of vehicle labels. */
export function Scanner({ onCode, onFailure }: ScannerProps) {
  const [permission] = useCameraPermissions({ get: false, request: true });
  const refused = permission?.granted === false;
  useEffect(() => {
    if (refused) onFailure();
  }, [refused, onFailure]);
  return (
    permission?.granted && (
      <CameraView
        style={{ flex: 1 }}
        barcodeScannerSettings={{ barcodeTypes: ['code39', 'code128', 'datamatrix', 'qr', 'pdf417'] }}
        onBarcodeScanned={({ data }) => onCode(data)}
        onMountError={onFailure}
      />
    )
  );
}
