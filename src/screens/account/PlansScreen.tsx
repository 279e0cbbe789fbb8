import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/overlay/toasts';
import { Page } from '../../components/Page';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useNow } from '../../components/useNow';
import type { ProductId } from '../../services/billing/billing';
import { useUsage, useUser } from '../../state/account';
import type { StackParams } from '../../types/routes';
import { planInWords } from './planNames';
import { usePurchases } from './usePurchases';

const OFFERS: Record<ProductId, { title: string; detail: string; action: string }> = {
  monthly: { title: 'Monthly', detail: 'Unlimited submissions for a month', action: 'Subscribe monthly' },
  yearly: { title: 'Yearly', detail: 'Unlimited submissions for a year', action: 'Subscribe yearly' },
  remove_ads: {
    title: 'No ads',
    detail: 'One purchase, for good. A subscription does not include it',
    action: 'Remove ads',
  },
};

export function PlansScreen({ navigation, route }: NativeStackScreenProps<StackParams, 'Plans'>): ReactElement {
  const fromSubmit = route.params?.fromSubmit;
  const user = useUser();
  const usage = useUsage(useNow(60_000));
  const { isTestStore, products, pending, retry, needsSignIn, run } = usePurchases(() => {
    if (!fromSubmit || !navigation.isFocused()) return;
    navigation.goBack();
    showToast('Subscription active. This log has not gone yet: tap Submit.', { tone: 'info' });
  });
  const plan = planInWords(user, usage);
  const subscription = usage.subscribed ? user.subscription : 'none';
  const spent = !usage.subscribed && usage.used >= usage.limit;
  const owns = (id: ProductId): boolean => (id === 'remove_ads' ? user.adsRemoved : id === subscription);
  const offered = products?.filter(({ id }) => !(id === 'monthly' && subscription === 'yearly'));

  return (
    <Page
      title="Plans"
      subtitle={isTestStore ? 'Test store: nothing is charged' : undefined}
      onBack={() => navigation.goBack()}
      footer={
        needsSignIn ? (
          <Notice tone="warning" message="Your session has ended. Sign in again, then restore your purchases.">
            <Button label="Sign in" icon="key" onPress={() => navigation.navigate('SignIn')} />
          </Notice>
        ) : retry ? (
          <Notice tone="danger" message="The store cannot be reached. Your plan has not changed.">
            <Button label="Try again" variant="secondary" onPress={retry} />
          </Notice>
        ) : (
          <Button
            label="Restore purchases"
            variant="secondary"
            busy={pending === 'restore'}
            disabled={pending !== undefined}
            onPress={() => run('restore')}
          />
        )
      }
    >
      {fromSubmit && <Notice tone="warning" message="Your log has not been submitted. It is saved as a draft." />}
      <Card>
        <ListRow title={plan.name} detail={plan.terms} leading={<IconTile icon="ribbon-outline" />} />
        {!usage.subscribed && (
          <ProgressBar
            label="Free submissions used"
            share={usage.used / usage.limit}
            tone={spent ? 'danger' : 'accent'}
          />
        )}
        <Text variant="detail" ink="secondary">
          {spent && 'Your drafts are kept. Subscribe to submit them now, or wait for next month. '}
          Email and export never count.
        </Text>
      </Card>
      {offered?.map(({ id, price }) => (
        <Card key={id}>
          <ListRow
            title={OFFERS[id].title}
            detail={OFFERS[id].detail}
            aside={
              owns(id) ? (
                <Chip label="Active" tone="success" icon="checkmark-circle" />
              ) : (
                <Text variant="figure" ink="accent">
                  {price}
                </Text>
              )
            }
          />
          {!owns(id) && (
            <Button
              label={OFFERS[id].action}
              busy={pending === id}
              disabled={pending !== undefined}
              onPress={() => run(id)}
            />
          )}
        </Card>
      ))}
    </Page>
  );
}
