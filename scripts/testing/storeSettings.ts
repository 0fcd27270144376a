/** Invented, but of the forms that a store build needs. Nothing connects to these addresses. */
export const STORE_SETTINGS = {
  EXPO_PUBLIC_SERVER_URL: 'https://api.invented-name.ua',
  EXPO_PUBLIC_TERMS_URL: 'https://invented-name.ua/terms',
  EXPO_PUBLIC_PRIVACY_URL: 'https://invented-name.ua/privacy',
  ADMOB_IOS_APP_ID: 'ca-app-pub-1111111111111111~1000000001',
  ADMOB_ANDROID_APP_ID: 'ca-app-pub-1111111111111111~1000000002',
  EXPO_PUBLIC_ADMOB_IOS_BANNER_ID: 'ca-app-pub-1111111111111111/1000000003',
  EXPO_PUBLIC_ADMOB_ANDROID_BANNER_ID: 'ca-app-pub-1111111111111111/1000000004',
  EAS_PROJECT_ID: '11111111-2222-4333-8444-555555555555',
};
