import type { RouteProp, ParamListBase } from '@react-navigation/native';
import { createElement } from 'react';
import { usePremium } from '../data/premium';
import { queryClient } from '../data/queryClient';
import { useStrings } from '../i18n';
import { common } from '../i18n/common';
import { Failure, Screen } from '../ui';
import { CrashBoundary } from './CrashBoundary';
import { screens } from './features';

const NO_PARAMS = {};

/** A screen that crashed on a record would be given the same cached one again, and crash before reading it anew. */
const forgetUnusedRecords = () => queryClient.removeQueries({ queryKey: ['personal'], type: 'inactive' });

function Gated({ name, params = NO_PARAMS }: { name: string; params?: object }) {
  const premium = usePremium();
  // The Paywall stands in the screen's own place, so a purchase leaves the user on what they had tapped.
  const locked = screens[name]?.premium && !premium;
  const screen = screens[locked ? 'Paywall' : name];
  return screen && createElement(screen.component(), { params: locked ? { reason: name } : params });
}

/** Shows a route's screen, behind the premium gate and a crash boundary. */
export function ScreenHost({ route }: { route: RouteProp<ParamListBase> }) {
  const t = useStrings(common);
  return (
    <CrashBoundary
      fallback={(retry) => (
        <Screen title={t.appName}>
          <Failure
            text={t.crashed}
            onRetry={() => {
              forgetUnusedRecords();
              retry();
            }}
          />
        </Screen>
      )}
    >
      <Gated name={route.name} params={route.params} />
    </CrashBoundary>
  );
}
