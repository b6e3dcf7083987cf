import { type ReactNode, useContext, useEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { FIELD_HEIGHT, RADIUS, TOUCH } from '@/constants/layout';
import { TYPE_SCALE } from '@/constants/type-scale';
import { useAnnounce } from '@/hooks/use-announce';
import { useIsKeyboardOpen } from '@/hooks/use-keyboard';
import { ScrollerContext } from '@/hooks/use-scroller';
import { useTheme } from '@/hooks/use-theme';

const LABEL_ROOM = 40;

export type LabelProps = { error?: string; hint?: string; label: string };
export type InputProps = Omit<TextInputProps, 'style'> & {
  error?: string;
  label: string;
  unit?: string;
};

/** A control with its label above, and its problem or a hint below. */
export function Labelled({
  children,
  error,
  hint,
  label,
}: LabelProps & { children: ReactNode }): ReactNode {
  const scroller = useContext(ScrollerContext);
  const field = useRef<View>(null);
  useEffect(
    () => (error && field.current ? scroller?.markProblem(field.current) : undefined),
    [error, scroller],
  );

  return (
    <View collapsable={false} ref={field} style={styles.labelled}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? <Problem text={error} /> : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

export function Problem({ text }: { text: string }): ReactNode {
  useAnnounce(text);
  return (
    <Text aria-live="polite" colour="danger" role="alert" variant="label">
      {text}
    </Text>
  );
}

export function FieldBox({
  children,
  isFocused,
  isInvalid,
}: {
  children: ReactNode;
  isFocused?: boolean;
  isInvalid?: boolean;
}): ReactNode {
  const theme = useTheme();
  const borderColor = isInvalid ? theme.danger : theme[isFocused ? 'accent' : 'outline'];
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        { backgroundColor: theme.card, borderColor },
      ]}>
      {children}
    </View>
  );
}

export function Input({
  after,
  before,
  error,
  label,
  onBlur,
  onFocus,
  unit,
  ...props
}: InputProps & { after?: ReactNode; before?: ReactNode }): ReactNode {
  const theme = useTheme();
  const scroller = useContext(ScrollerContext);
  const input = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  // The system keeps a field clear of the keyboard, but not of what is pinned above it.
  const isTyping = useIsKeyboardOpen() && isFocused;
  useEffect(() => {
    if (isTyping) scroller?.show(input.current, LABEL_ROOM);
  }, [isTyping, scroller]);

  return (
    <FieldBox isFocused={isFocused} isInvalid={Boolean(error)}>
      {before}
      <TextInput
        aria-invalid={Boolean(error)}
        aria-label={label}
        autoComplete="off"
        autoCorrect={false}
        placeholderTextColor={theme.muted}
        {...props}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        ref={input}
        style={[styles.input, { color: theme.heading }]}
      />
      {unit ? (
        <Text colour="muted" isFigure variant="label">
          {unit}
        </Text>
      ) : null}
      {after}
    </FieldBox>
  );
}

export function TextField({ hint, ...props }: InputProps & LabelProps): ReactNode {
  return (
    <Labelled error={props.error} hint={hint} label={props.label}>
      <Input {...props} />
    </Labelled>
  );
}

export function NumberField(props: InputProps & LabelProps): ReactNode {
  return <TextField inputMode="decimal" selectTextOnFocus {...props} />;
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    borderRadius: RADIUS,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 8,
    minHeight: FIELD_HEIGHT,
    paddingHorizontal: 12,
  },
  focused: { borderWidth: 2, paddingHorizontal: 11 },
  input: {
    flex: 1,
    fontFamily: TYPE_SCALE.input.fontFamily,
    fontSize: TYPE_SCALE.input.fontSize,
    minHeight: TOUCH,
    minWidth: TOUCH,
    outlineStyle: 'solid',
    outlineWidth: 0,
    padding: 0,
  },
  labelled: { gap: 6 },
});
