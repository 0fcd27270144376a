import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { declareCatalogue, useFailedWrites } from '../data/personal';
import { queryClient } from '../data/queryClient';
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
      <QueryClientProvider client={queryClient}>
        <Frame>
          <Launch>
            <Navigator />
          </Launch>
        </Frame>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
