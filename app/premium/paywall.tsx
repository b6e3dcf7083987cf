import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';

import { PlansPage } from '@/app/premium/plans-page';
import type { ScreenProps } from '@/app/routes';
import { useIsPremium } from '@/hooks/use-stores';

export default function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactNode {
  const isPremium = useIsPremium();

  useFocusEffect(
    useCallback(() => {
      if (isPremium) navigation.goBack();
    }, [isPremium, navigation]),
  );

  return <PlansPage />;
}
