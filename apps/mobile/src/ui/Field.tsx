import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useStrings } from '../i18n';
import { common } from '../i18n/common';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Stack } from './layout';
import { Text } from './Text';
import { RADIUS, space, TARGET, useLargeText, useLook } from './theme';
import { CONTROL_SCALE, typeStyle } from './typography';

/** What a field's `ref` holds. */
export type FieldHandle = TextInput;

interface InputProps extends TextInputProps {
  label: string;
  ref?: Ref<FieldHandle>;
  before?: ReactNode;
  after?: ReactNode;
  invalid?: boolean;
}

function Input({ label, before, after, invalid, style, onFocus, onBlur, ...rest }: InputProps) {
  const { colors, fontScale } = useLook();
  const [focused, setFocused] = useState(false);
  const limited = Math.min(fontScale, CONTROL_SCALE);
  const { fontSize } = typeStyle('body', rest.multiline ? fontScale : limited);
  const multiline = rest.multiline && [styles.multiline, { minHeight: TARGET * 2.5 * limited }];
  return (
    <View
      style={[
        styles.box,
        {
          backgroundColor: colors.inset,
          borderColor: invalid ? colors.bad : focused ? colors.accent : colors.outline,
        },
      ]}
    >
      {before}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        allowFontScaling={false}
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        style={[styles.input, { fontSize, color: colors.ink }, multiline, style]}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...rest}
      />
      {after}
    </View>
  );
}

export interface FieldProps extends Omit<InputProps, 'invalid'> {
  hint?: string;
  error?: string | null;
}

/** A browser reads out an alert, and Android a live region. */
const ANNOUNCED = { role: 'alert', 'aria-live': 'polite' } as const;

/** An input with its label above, and its error or hint below. */
export function Field({ hint, error, ...input }: FieldProps) {
  return (
    <Stack gap="xs">
      <Text variant="caption" color="muted" aria-hidden>
        {input.label}
      </Text>
      <Input invalid={Boolean(error)} accessibilityHint={error || hint} {...input} />
      {error || hint ? (
        <Text variant="caption" color={error ? 'bad' : 'muted'} {...(error && ANNOUNCED)}>
          {error || hint}
        </Text>
      ) : null}
    </Stack>
  );
}

interface SearchFieldProps extends InputProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** A search or a list's filter. Its label is also its placeholder, until large text would cut it short. */
export function SearchField(props: SearchFieldProps) {
  const t = useStrings(common);
  const largeText = useLargeText();
  return (
    <Input
      role="searchbox"
      placeholder={largeText ? t.tabs.Search : props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      before={
        !largeText && (
          <View style={styles.magnifier}>
            <Icon name="search-outline" color="muted" size={20} />
          </View>
        )
      }
      after={
        props.value !== '' && (
          <IconButton icon="close" label={t.clear} onPress={() => props.onChangeText('')} />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 2,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
  },
  // The box's accent line shows the focus, in place of the browser's outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    padding: space.m,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { textAlignVertical: 'top' },
  magnifier: { paddingLeft: space.m },
});
