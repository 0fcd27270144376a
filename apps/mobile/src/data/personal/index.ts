export { defineCollection, useRecord, useRecords, type Collection } from './collection';
export { definePreference, loadPreferences, type Preference } from './preference';
export { useFailedWrites } from './store';
