import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/button';
import { Input } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';

export function SearchField({
  onChange,
  onFocus,
  value,
}: {
  onChange: (query: string) => void;
  onFocus?: () => void;
  value: string;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Input
      after={
        value ? (
          <IconButton icon="close" label={t('search.clear')} onPress={() => onChange('')} />
        ) : null
      }
      autoCapitalize="none"
      before={<Icon colour="muted" name="search" />}
      enterKeyHint="search"
      label={t('search.field')}
      onChangeText={onChange}
      onFocus={onFocus}
      placeholder={t('search.field')}
      value={value}
    />
  );
}
