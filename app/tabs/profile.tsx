import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Navigation } from '@/app/routes';
import { Stack } from '@/components/ui/layout';
import { LinkRow } from '@/components/ui/link-row';
import { Page } from '@/components/ui/page';
import { Heading } from '@/components/ui/text';
import { ageOn, dayOf } from '@/domain/dates';
import { energyRequirement, isAdultEstimate } from '@/domain/energy';
import { isOneRatio, ratiosWanted } from '@/domain/ratios';
import { useIsPremium, useSetting, useSetUp, useToday } from '@/hooks/use-stores';
import {
  formatDate,
  formatGrams,
  formatNumber,
  formatNutrient,
  slotRatioLines,
} from '@/services/format';

const PREMIUM_LINKS = [
  { icon: 'restaurant-menu', route: 'MyFoods' },
  { icon: 'notifications-none', route: 'Reminders' },
  { icon: 'picture-as-pdf', route: 'Export' },
] as const;

const ABOUT_LINKS = [
  { icon: 'school', route: 'Guide' },
  { icon: 'workspace-premium', route: 'Subscription' },
  { icon: 'medical-information', route: 'Disclaimer' },
  { icon: 'privacy-tip', route: 'Privacy' },
  { icon: 'copyright', route: 'Credits' },
] as const;

export default function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const isPremium = useIsPremium();
  const lastBackupAt = useSetting('lastBackupAt');
  return (
    <Page kind="tab" title={t('tabs.Profile')}>
      <Summary />
      <Heading>{t('profile.yourDiary')}</Heading>
      <Stack gap={6}>
        {PREMIUM_LINKS.map(({ icon, route }) => (
          <LinkRow
            icon={icon}
            isLocked={!isPremium}
            key={route}
            label={t(`links.${route}`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
        <LinkRow
          detail={
            lastBackupAt
              ? t('profile.lastBackup', { date: formatDate(dayOf(new Date(lastBackupAt))) })
              : t('profile.noBackup')
          }
          icon="settings-backup-restore"
          label={t('links.Backup')}
          onPress={() => navigation.navigate('Backup')}
        />
      </Stack>
      <Heading>{t('common.appName')}</Heading>
      <Stack gap={6}>
        {ABOUT_LINKS.map(({ icon, route }) => (
          <LinkRow
            icon={icon}
            key={route}
            label={t(`links.${route}`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </Stack>
    </Page>
  );
}

function Summary(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const today = useToday();
  const profile = useSetUp('profile');
  const ratios = ratiosWanted(useSetUp('ratios'), useIsPremium());
  const editProfile = (): void => navigation.navigate('PersonalData');
  const targets = [
    profile.kcalTarget && formatNutrient('kcal', profile.kcalTarget),
    profile.carbsTarget && t('amounts.carbs', { value: formatGrams(profile.carbsTarget) }),
  ].filter(Boolean);

  return (
    <Stack gap={6}>
      <LinkRow
        detail={t('profile.summary', {
          sex: t(`sexes.${profile.sex}`),
          age: ageOn(profile.birthDate, today),
          height: formatNumber(profile.heightCm),
          weight: formatNumber(profile.weightKg),
          type: t(`diabetesTypes.${profile.diabetesType}`),
        })}
        icon="person-outline"
        label={t('profile.personalData')}
        onPress={editProfile}
      />
      <LinkRow
        detail={formatNutrient('kcal', energyRequirement(profile, today))}
        icon="local-fire-department"
        label={t(isAdultEstimate(profile, today) ? 'energy.adultEstimate' : 'energy.requirement')}
        onPress={editProfile}
      />
      {targets.length > 0 ? (
        <LinkRow
          detail={targets.join(' · ')}
          icon="flag"
          label={t('energy.teamTargets')}
          onPress={editProfile}
        />
      ) : null}
      <LinkRow
        detail={
          isOneRatio(ratios)
            ? t('ratio.summary', { grams: formatGrams(ratios.breakfast, 6) })
            : slotRatioLines(ratios).join('\n')
        }
        icon="tune"
        label={t('ratio.title')}
        onPress={() => navigation.navigate('Ratios')}
      />
    </Stack>
  );
}
