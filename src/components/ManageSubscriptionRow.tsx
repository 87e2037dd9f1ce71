import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useAction } from '@/state/useAction';
import { RowGroup } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';

/** Opens the store's subscription management. */
export function ManageSubscriptionRow({ description }: { description: string }): ReactNode {
  const openManagement = useAction(({ services }) => services.billing.openSubscriptionManagement());

  return (
    <>
      <RowGroup>
        <ListRow
          icon={ExternalLink}
          tone="sittingWeight"
          title="Manage subscription"
          description={description}
          onPress={openManagement.mutate}
        />
      </RowGroup>
      {openManagement.isError && (
        <Notice
          kind="error"
          message="Couldn't open the store. You'll find Subscriptions in your store account."
        />
      )}
    </>
  );
}
