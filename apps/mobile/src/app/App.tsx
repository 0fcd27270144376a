import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { declareCatalogue, useFailedWrites } from '../data/personal';
import { persistOptions, queryClient } from '../data/queryClient';
import { currentStrings } from '../i18n';
import { common } from '../i18n/common';
import { toast } from '../ui';
import { Frame } from './Frame';
import { Launch } from './Launch';
import { Navigator } from './Navigator';
import { personalData } from './personalData';

declareCatalogue(() => personalData);

export function App() {
  useEffect(() => useFailedWrites.subscribe(() => toast(currentStrings(common).saveFailed)), []);
  return (
    <SafeAreaProvider>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <Frame>
          <Launch>
            <Navigator />
          </Launch>
        </Frame>
      </PersistQueryClientProvider>
    </SafeAreaProvider>
  );
}
