import type { PropsWithChildren } from 'react';

import { createThemedStyles, radii, spacing, textVariants } from '@/theme';

import { Column } from './layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>) {
  return (
    <Column style={useFieldStyles().field}>
      <Text variant="captionStrong" colour="textMuted">
        {label}
      </Text>
      {children}
      {!!error && (
        <Text role="alert" variant="captionStrong" colour="dangerText">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="caption" colour="textMuted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

export const useFieldStyles = createThemedStyles(({ colours }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 50,
    paddingHorizontal: 14,
    borderRadius: radii.chip + 2,
    borderWidth: 1.5,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  pickerBox: { paddingHorizontal: 0, justifyContent: 'center' },
  focused: { borderColor: colours.primary },
  invalid: { borderColor: colours.dangerText },
  // No lineHeight: it misaligns a single-line TextInput on iOS. The box draws the focus ring.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingVertical: spacing.md,
    fontFamily: textVariants.bodyLarge.fontFamily,
    fontSize: textVariants.bodyLarge.fontSize,
    color: colours.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
