import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { type ReactNode, useRef, useState } from 'react';

import { OutsizeSheet } from '@/components/outsize-sheet';
import type { EntryDraft } from '@/domain/entry';
import type { Outsize } from '@/domain/outsize';
import { useStores } from '@/hooks/use-stores';

export type GuardedSave = {
  save: (drafts: EntryDraft[]) => Promise<void>;
  /** Stays true after a save, while the screen leaves. */
  isSaving: boolean;
  /** The sheet that asks about an outsize meal, to be rendered by the caller. */
  question: ReactNode;
};

/** How every screen saves entries. It saves once: a screen can be tapped while it slides away. */
export function useGuardedSave(onSaved?: () => void): GuardedSave {
  const { diary } = useStores();
  const isSaved = useRef(false);
  const [isSaving, setIsSaving] = useState(false);
  const [asking, setAsking] = useState<{
    drafts: EntryDraft[];
    questions: Outsize[];
    now: Date;
  } | null>(null);

  async function save(drafts: EntryDraft[], isConfirmed = false): Promise<void> {
    if (isSaved.current || drafts.length === 0) return;
    setIsSaving(true);
    try {
      const questions = await diary.save(drafts, isConfirmed);
      if (questions.length > 0) return setAsking({ drafts, questions, now: new Date() });
      isSaved.current = true;
    } finally {
      setIsSaving(isSaved.current);
    }
    setAsking(null);
    notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
    onSaved?.();
  }

  return {
    save,
    isSaving,
    question: asking ? (
      <OutsizeSheet
        now={asking.now}
        onClose={() => setAsking(null)}
        onConfirm={() => save(asking.drafts, true)}
        questions={asking.questions}
      />
    ) : null,
  };
}
