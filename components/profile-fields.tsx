import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Well } from '@/components/ui/card';
import { DateField } from '@/components/ui/date-field';
import { NumberField } from '@/components/ui/field';
import { Columns, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Pills } from '@/components/ui/pills';
import { Text } from '@/components/ui/text';
import type { Day } from '@/domain/dates';
import { energyRequirement, isAdultEstimate } from '@/domain/energy';
import {
  ACTIVITIES,
  bodyFields,
  DIABETES_TYPES,
  type Profile,
  type ProfileInput,
  SEXES,
} from '@/domain/profile';
import type { Form } from '@/hooks/use-form';
import { fieldText, formatNutrient } from '@/services/format';

type ProfileForm = Omit<Form<{ profile: ProfileInput }, unknown>, 'setAll'>;

export function profileInputOf(profile: Profile | null): ProfileInput {
  return {
    name: profile?.name ?? '',
    sex: profile?.sex ?? null,
    birthDate: profile?.birthDate ?? null,
    heightCm: fieldText(profile?.heightCm ?? null),
    weightKg: fieldText(profile?.weightKg ?? null),
    activity: profile?.activity ?? null,
    diabetesType: profile?.diabetesType ?? null,
    kcalTarget: fieldText(profile?.kcalTarget ?? null),
    carbsTarget: fieldText(profile?.carbsTarget ?? null),
  };
}

export function BodyFields({ form, today }: { form: ProfileForm; today: Day }): ReactNode {
  const { t } = useTranslation();
  const { activity, birthDate, diabetesType, sex } = form.values.profile;
  const choice = (
    name: 'activity' | 'birthDate' | 'diabetesType' | 'sex',
  ): { error?: string; label: string; onChange: (value: string) => void } => ({
    error: form.errorAt(`profile.${name}`),
    label: t(`profile.${name}`),
    onChange: (value) => form.set(`profile.${name}`, value),
  });
  return (
    <Card>
      <Pills
        {...choice('sex')}
        labelOf={(value) => t(`sexes.${value}`)}
        options={SEXES}
        value={sex}
      />
      <DateField {...choice('birthDate')} maximum={today} mode="date" value={birthDate} />
      <Columns minWidth={110}>
        <NumberField
          {...form.text('profile.heightCm')}
          label={t('profile.height')}
          unit={t('units.cm')}
        />
        <NumberField
          {...form.text('profile.weightKg')}
          label={t('profile.weight')}
          unit={t('units.kg')}
        />
      </Columns>
      <Pills
        {...choice('activity')}
        hint={activity ? t(`activityHints.${activity}`) : undefined}
        labelOf={(value) => t(`activities.${value}`)}
        options={ACTIVITIES}
        value={activity}
      />
      <Pills
        {...choice('diabetesType')}
        labelOf={(value) => t(`diabetesTypes.${value}`)}
        options={DIABETES_TYPES}
        value={diabetesType}
      />
    </Card>
  );
}

/** The live requirement. The care team's targets are asked for wherever the formula does not fit. */
export function EnergyFields({
  form,
  hasTargets,
  today,
}: {
  form: ProfileForm;
  hasTargets?: boolean;
  today: Day;
}): ReactNode {
  const { t } = useTranslation();
  const { profile } = form.values;
  const body = bodyFields.safeParse(profile).data;
  const isEstimate = isAdultEstimate(profile, today);
  return (
    <Card>
      <Well accessible testID="requirement">
        <Row isSpread>
          <Text variant="label">
            {t(isEstimate ? 'energy.adultEstimate' : 'energy.requirement')}
          </Text>
          <Text isFigure variant="section">
            {formatNutrient('kcal', body ? energyRequirement(body, today) : null)}
          </Text>
        </Row>
      </Well>
      {isEstimate ? <Notice text={t('energy.askTeam')} /> : null}
      {hasTargets || isEstimate || profile.kcalTarget || profile.carbsTarget ? (
        <>
          <Columns minWidth={150}>
            <NumberField
              {...form.text('profile.kcalTarget')}
              label={t('energy.kcalTarget')}
              unit={t('units.kcal')}
            />
            <NumberField
              {...form.text('profile.carbsTarget')}
              label={t('energy.carbsTarget')}
              unit={t('units.g')}
            />
          </Columns>
          <Text variant="caption">{t('energy.targetsHint')}</Text>
        </>
      ) : null}
    </Card>
  );
}
