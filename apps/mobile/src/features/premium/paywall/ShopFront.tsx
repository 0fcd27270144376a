import { useMutation, useQuery } from '@tanstack/react-query';
import { useStrings } from '../../../i18n';
import { common } from '../../../i18n/common';
import { billing } from '../../../platform/billing';
import { Button, Loading, Notice, Stack } from '../../../ui';
import { openShop, restore } from '../purchases/actions';
import { Checkout } from './Checkout';
import { OutcomeNotice } from './OutcomeNotice';
import { strings } from './strings';

/** The plans and the way to restore, or the reason why nothing can be bought here. */
export function ShopFront() {
  const t = useStrings(strings);
  const { retry } = useStrings(common);
  // Not kept: a trial that has been used must not be promised again.
  const shop = useQuery({ queryKey: ['shop'], queryFn: openShop, gcTime: 0 });
  const { seller = null, offers = [] } = shop.data ?? {};
  const restoring = useMutation({ mutationFn: () => restore(seller ?? billing) });

  if (shop.isPending) return <Loading />;
  if (shop.data && !seller && !billing) {
    return (
      <Stack padded>
        <Notice title={t.phoneOnly[0]} text={t.phoneOnly[1]} />
      </Stack>
    );
  }

  const [title, text] = shop.data ? t.notSold : t.noPrices;
  return (
    <>
      {seller && offers.length > 0 ? (
        <Checkout seller={seller} offers={offers} />
      ) : (
        <Stack padded>
          <Notice tone="warn" title={title} text={text} />
          <Button label={retry} busy={shop.isFetching} onPress={() => void shop.refetch()} />
        </Stack>
      )}
      <Stack padded gap="s" style={{ paddingVertical: 0 }}>
        <Button
          kind="plain"
          label={t.restore}
          busy={restoring.isPending}
          onPress={() => restoring.mutate()}
        />
        <OutcomeNotice outcome={restoring.data} />
      </Stack>
    </>
  );
}
