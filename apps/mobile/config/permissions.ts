/** What iOS shows in its questions. Ukrainian is also the text for every other language. */
export const PURPOSES = {
  uk: {
    NSCameraUsageDescription:
      'Камера потрібна, щоб зчитати штрихкод VIN або QR-код синхронізації. Знімки не зберігаються.',
    NSLocationWhenInUseUsageDescription:
      'Місцезнаходження потрібне, щоб показати найближчі камери фіксації. Воно не зберігається й нікуди не надсилається.',
  },
  en: {
    NSCameraUsageDescription: 'The camera reads a VIN barcode or a sync QR code. No picture is kept.',
    NSLocationWhenInUseUsageDescription:
      'Your location finds the nearest speed cameras. It is neither kept nor sent.',
  },
};

/** Android permissions that the template or a library declares, and the app never uses. */
export const BLOCKED = [
  'RECORD_AUDIO',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'RECEIVE_BOOT_COMPLETED',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
].map((name) => `android.permission.${name}`);
