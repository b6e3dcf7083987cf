import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { SaveFailure } from '@/components/ui/notice';
import { Pills } from '@/components/ui/pills';
import { Sheet } from '@/components/ui/sheet';
import { Switch } from '@/components/ui/switch';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { RADIUS, TOUCH } from '@/constants/layout';
import { addSampleFortnight } from '@/dev/controls/sample-fortnight';
import {
  openPanel,
  PERMISSION_MODES,
  STORE_MODES,
  useOutside,
  usePanel,
} from '@/dev/controls/state';
import { announcePlan } from '@/dev/stand-ins/local-billing';
import { tapReminder } from '@/dev/stand-ins/local-notifier';
import { useAction } from '@/hooks/use-action';
import { useIsSetUp, useStores } from '@/hooks/use-stores';
import { useTheme } from '@/hooks/use-theme';

const HANDLE_WIDTH = 14;

const close = (): void => usePanel.setState({ isOpen: false });

/** A handle in the left gutter, where no screen puts anything, and the panel that it opens. */
export function DevControls(): ReactNode {
  const theme = useTheme();
  const isOpen = usePanel((panel) => panel.isOpen);
  return (
    <View role="complementary" style={styles.anchor} testID="dev-controls">
      <Tap
        aria-label="Dev controls"
        onPress={openPanel}
        style={[styles.handle, { backgroundColor: theme.track }]}>
        <Icon colour="label" name="more-vert" size={HANDLE_WIDTH} />
      </Tap>
      {isOpen ? <Panel /> : null}
    </View>
  );
}

function Panel(): ReactNode {
  const outside = useOutside();
  const { data, reminders } = useStores();
  const isSetUp = useIsSetUp();
  const sample = useAction();
  const set = useOutside.setState;

  // Coming back from a phone's settings would resume the app, which then syncs.
  function changeInSettings(change: Partial<typeof outside>): void {
    set(change);
    void reminders.sync();
  }

  return (
    <Sheet onClose={close} title="Dev controls">
      <Switch
        hint="The app hears of it only while the store answers."
        isOn={outside.plan !== null}
        label="Premium"
        onChange={(isOn) => announcePlan(isOn ? 'monthly' : null)}
      />
      <Pills
        label="Store"
        labelOf={String}
        onChange={(store) => set({ store })}
        options={STORE_MODES}
        value={outside.store}
      />
      <Pills
        label="Notifications"
        labelOf={String}
        onChange={(permission) => changeInSettings({ permission })}
        options={PERMISSION_MODES}
        value={outside.permission}
      />
      <Switch
        isOn={outside.isExact}
        label="Exact alarms"
        onChange={(isExact) => changeInSettings({ isExact })}
      />
      {outside.scheduled.length === 0 ? (
        <Text variant="caption">No reminder is scheduled.</Text>
      ) : null}
      {outside.scheduled.map(({ slot, time, title }) => (
        <Button
          icon="notifications-none"
          isCompact
          key={slot}
          kind="tinted"
          label={`Tap reminder: ${title}, ${time}`}
          onPress={() => {
            close();
            tapReminder(slot);
          }}
        />
      ))}
      <Switch
        isOn={outside.isAdBroken}
        label="Ad fails"
        onChange={(isAdBroken) => set({ isAdBroken })}
      />
      <SaveFailure hasFailed={sample.hasFailed} />
      <Button
        isBusy={sample.isBusy}
        isDisabled={!isSetUp}
        label="Add a sample fortnight"
        onPress={() => sample.run(() => addSampleFortnight(data).then(close))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  anchor: { left: HANDLE_WIDTH - TOUCH, position: 'absolute', top: '45%' },
  handle: { alignItems: 'flex-end', borderRadius: RADIUS },
});
