import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DoseFigure } from '@/components/dose-figure';
import { Card, Well } from '@/components/ui/card';
import { Icon, IconDisc } from '@/components/ui/icon';
import { Row, Stack } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { GAP } from '@/constants/layout';
import { doseForCarbs } from '@/domain/dose';

const TOPICS = [
  { icon: 'receipt-long', topic: 'labels' },
  { icon: 'public', topic: 'fibre' },
  { icon: 'scale', topic: 'weighing' },
  { icon: 'soup-kitchen', topic: 'cooking' },
  { icon: 'icecream', topic: 'polyols' },
  { icon: 'calculate', topic: 'formula' },
] as const;

export default function GuideScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page subtitle={t('guide.subtitle')} title={t('guide.title')}>
      {TOPICS.map((topic, index) => (
        <Topic {...topic} isFirst={index === 0} key={topic.topic} />
      ))}
      <Notice text={t('common.medicalNote')} />
    </Page>
  );
}

function Topic({
  icon,
  isFirst,
  topic,
}: (typeof TOPICS)[number] & { isFirst: boolean }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(isFirst);
  return (
    <Card style={styles.card}>
      <Tap
        aria-expanded={isOpen}
        aria-label={t(`guide.${topic}.title`)}
        onPress={() => setIsOpen(!isOpen)}>
        <Row>
          <IconDisc name={icon} />
          <Stack isGrowing>
            <Text variant="strong">{t(`guide.${topic}.title`)}</Text>
          </Stack>
          <Icon colour="muted" name={isOpen ? 'expand-less' : 'expand-more'} />
        </Row>
      </Tap>
      {isOpen ? (
        <>
          <Text>{t(`guide.${topic}.text`)}</Text>
          <Well>
            <Text variant="tag">{t('ratio.example')}</Text>
            <Text>{t(`guide.${topic}.example`)}</Text>
          </Well>
          {topic === 'formula' ? (
            <DoseFigure dose={doseForCarbs(52, 12)} label={t('ratio.example')} />
          ) : null}
        </>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: GAP },
});
