export const PremiumSection = (): null => null;
export const AdsConsentRow = (): null => null;
export const AdBanner = (): null => null;
