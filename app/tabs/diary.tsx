import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { UndoBar } from '@/app/entries/undo-bar';
import type { Navigation } from '@/app/routes';
import { DayMeals } from '@/app/tabs/day-meals';
import { Trends } from '@/app/tabs/trends';
import { DateBar } from '@/components/date-bar';
import { NutrientList } from '@/components/nutrient-list';
import { TreatLowButton } from '@/components/treat-low-button';
import { NotReady } from '@/components/ui/not-ready';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { ViewSwitch } from '@/components/ui/view-switch';
import { UnreadableNotice } from '@/components/unreadable-notice';
import { GAP } from '@/constants/layout';
import { type Day, shiftDay } from '@/domain/dates';
import { offlineDaysLeft } from '@/domain/entitlement';
import { totalsOf } from '@/domain/totals';
import { usePorts } from '@/hooks/use-ports';
import { useDay } from '@/hooks/use-stored';
import {
  useIsPremium,
  useNow,
  useSetting,
  useSetUp,
  useStores,
  useToday,
  useView,
} from '@/hooks/use-stores';
import { formatDate } from '@/services/format';

const VIEWS = ['meals', 'nutrition', 'trends'] as const;
const SWIPE_DISTANCE = 60;

export default function DiaryScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const { AdSlot } = usePorts();
  const { view } = useStores();
  const isPremium = useIsPremium();
  const today = useToday();
  const date = useView((state) => state.chosenDay) ?? today;
  const shown = useView((state) => state.diaryView);

  return (
    <Page
      banner={
        <>
          <UndoBar />
          <ErrorBoundary fallback={null}>
            {isPremium ? null : <AdSlot onOpenPremium={() => navigation.navigate('Paywall')} />}
          </ErrorBoundary>
        </>
      }
      corner={<TreatLowButton onPress={() => navigation.navigate('TreatLow')} />}
      kind="tab"
      title={date === today ? t('tabs.Diary') : formatDate(date, 'short')}>
      <DateBar date={date} onChange={view.showDay} today={today} />
      <ViewSwitch
        label={t('diary.view')}
        labelOf={(name) => t(`diary.views.${name}`)}
        onChange={view.showView}
        options={VIEWS}
        value={shown}
      />
      <OfflineWarning />
      {shown === 'trends' ? <Trends /> : <SwipedDay date={date} shown={shown} />}
    </Page>
  );
}

function SwipedDay({ date, shown }: { date: Day; shown: 'meals' | 'nutrition' }): ReactNode {
  const { t } = useTranslation();
  const { view } = useStores();
  const day = useDay(date);

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-24, 24])
    .failOffsetY([-16, 16])
    .onEnd(({ translationX }, isComplete) => {
      if (isComplete && Math.abs(translationX) > SWIPE_DISTANCE)
        view.showDay(shiftDay(date, -Math.sign(translationX)));
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.day}>
        <NotReady state={day} />
        {day.value ? (
          <>
            <UnreadableNotice count={day.value.unreadable.length} />
            {shown === 'meals' ? (
              <DayMeals date={date} day={day.value} />
            ) : (
              <NutrientList
                isDay
                title={t('nutrition.title')}
                totals={totalsOf(day.value.entries)}
              />
            )}
          </>
        ) : null}
      </View>
    </GestureDetector>
  );
}

function OfflineWarning(): ReactNode {
  const { t } = useTranslation();
  const count = offlineDaysLeft(useSetting('entitlement'), useNow());
  const { ratioMode } = useSetUp('ratios');
  return count === null ? null : (
    <Notice text={t(`diary.offline.${ratioMode}`)} title={t('diary.offline.title', { count })} />
  );
}

const styles = StyleSheet.create({
  day: { gap: GAP },
});
