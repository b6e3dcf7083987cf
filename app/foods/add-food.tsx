import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DosePreview } from '@/app/entries/dose-preview';
import { TimeField } from '@/app/entries/placement-fields';
import { UndoBar } from '@/app/entries/undo-bar';
import { useLogging } from '@/app/entries/use-logging';
import { OfferList } from '@/app/foods/offer-list';
import type { ScreenProps } from '@/app/routes';
import { EntryRow } from '@/components/entry-row';
import { Button, IconButton } from '@/components/ui/button';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { Row, Stack } from '@/components/ui/layout';
import { SaveFailure } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { Sheet } from '@/components/ui/sheet';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useIsPremium, usePlateItems, useStores, useToday } from '@/hooks/use-stores';
import { dayName, servingLine } from '@/services/format';

export default function AddFoodScreen({
  navigation,
  route: { params },
}: ScreenProps<'AddFood'>): ReactNode {
  const { t } = useTranslation();
  const { data, plate } = useStores();
  const today = useToday();
  const isPremium = useIsPremium();
  const logging = useLogging(params);
  const action = useAction();
  const servings = usePlateItems().flatMap((item) => item.servings);
  const drafts = logging.draftsOf(servings);
  const hasTicks = servings.length > 0;

  useEffect(() => {
    data.dismissUndo();
    return plate.clear;
  }, [data, plate]);

  return (
    <Page
      action={
        hasTicks ? (
          <>
            <SaveFailure hasFailed={action.hasFailed} />
            <Button
              isBusy={action.isBusy}
              isDisabled={drafts.length === 0}
              label={t('plate.add', { count: servings.length })}
              onPress={() => action.run(() => logging.save(drafts))}
            />
          </>
        ) : (
          <Button
            icon={isPremium ? 'add' : 'lock-outline'}
            isCompact
            kind="plain"
            label={t('search.create')}
            onPress={() => navigation.navigate('CustomFood', params)}
            spokenLabel={isPremium ? undefined : t('common.locked', { label: t('search.create') })}
          />
        )
      }
      banner={<UndoBar />}
      corner={
        <Button
          icon="edit"
          isCompact
          kind="tinted"
          label={t('search.carbsOnly')}
          onPress={() => navigation.navigate('CarbsOnly', params)}
        />
      }
      isList
      subtitle={`${t(`slots.${params.slot}`)} · ${dayName(logging.date, today)}`}
      summary={
        hasTicks ? (
          <>
            <DosePreview drafts={drafts} logging={logging} />
            <PlateContents />
            {logging.date === today ? null : <TimeField placing={logging} />}
          </>
        ) : null
      }
      title={t('search.title')}>
      <OfferList destination={params} />
      <DiscardGuard form={{ isBusy: logging.isSaving, isDirty: hasTicks }} />
      {logging.question}
    </Page>
  );
}

/** The ticked foods with their amounts, wherever the search has gone since. */
function PlateContents(): ReactNode {
  const { t } = useTranslation();
  const { plate } = useStores();
  const items = usePlateItems();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Tap onPress={() => setIsOpen(true)} testID="plate">
        <Row>
          <Stack gap={0} isGrowing>
            {items
              .flatMap((item) => item.servings)
              .map((serving, index) => (
                <Text colour="label" key={index} variant="caption">
                  {servingLine(serving)}
                </Text>
              ))}
          </Stack>
          <Text colour="accent" isFigure variant="label">
            {t('plate.review')}
          </Text>
        </Row>
      </Tap>
      {isOpen ? (
        <Sheet onClose={() => setIsOpen(false)} title={t('plate.title')}>
          {items.map(({ id, name, servings }) => (
            <Row gap={4} key={id}>
              <Stack gap={2} isGrowing>
                {servings.map((serving, index) => (
                  <EntryRow key={index} serving={serving} />
                ))}
              </Stack>
              <IconButton
                icon="remove-circle-outline"
                label={t('plate.remove', { name })}
                onPress={() => plate.remove(id)}
              />
            </Row>
          ))}
        </Sheet>
      ) : null}
    </>
  );
}
