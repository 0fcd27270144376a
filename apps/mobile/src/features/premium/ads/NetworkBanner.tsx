import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AdNetwork } from '../../../platform/ads.types';
import { useFirstCheckDone } from '../purchases/check';
import { personalisedAds, startAds, useAdConsent } from './consent';

/** Nothing at all without consent or without an ad; it tries again when its screen is next shown. */
export function NetworkBanner({ network }: { network: AdNetwork }) {
  const { canRequestAds } = useAdConsent();
  const personalised = personalisedAds.use();
  const [failed, setFailed] = useState(false);
  // A subscriber on a new phone looks like a free user until then.
  const checked = useFirstCheckDone();

  useFocusEffect(
    useCallback(() => {
      setFailed(false);
      if (checked) void startAds(network);
    }, [checked, network]),
  );

  if (!canRequestAds || failed) return null;
  return (
    <View style={styles.place}>
      <network.Banner personalised={personalised} onFailure={() => setFailed(true)} />
    </View>
  );
}

const styles = StyleSheet.create({ place: { alignItems: 'center' } });
