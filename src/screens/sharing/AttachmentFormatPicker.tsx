import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/layout';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { attachmentFormatSchema, type AttachmentFormat } from '@/domain/serverApi';
import { createThemedStyles, radii, spacing } from '@/theme';

const FORMATS: Record<AttachmentFormat, { label: string; icon: IconName; detail: string }> = {
  pdf: { label: 'PDF', icon: 'print', detail: 'Ready to print' },
  docx: { label: 'Word', icon: 'document-text', detail: 'A document to edit' },
  xlsx: { label: 'Excel', icon: 'grid', detail: 'A spreadsheet' },
  csv: { label: 'CSV', icon: 'list', detail: 'One row a player' },
  txt: { label: 'Text', icon: 'text', detail: 'Opens anywhere' },
};

interface AttachmentFormatPickerProps {
  value: AttachmentFormat;
  onChange(format: AttachmentFormat): unknown;
}

export function AttachmentFormatPicker({ value, onChange }: AttachmentFormatPickerProps) {
  const styles = useStyles();
  return (
    <Section title="Attach as" detail={FORMATS[value].detail}>
      <Row role="radiogroup" aria-label="Attach as" style={styles.options}>
        {attachmentFormatSchema.options.map((format) => {
          const { label, icon } = FORMATS[format];
          const isSelected = format === value;
          return (
            <Touchable
              key={format}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(format)}
              style={[styles.option, isSelected && styles.selected]}
            >
              <Icon name={icon} size={22} colour={isSelected ? 'onFill' : 'textMuted'} />
              <Text
                variant="captionStrong"
                colour={isSelected ? 'onFill' : 'text'}
                maxFontSizeMultiplier={1.3}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Section>
  );
}

const useStyles = createThemedStyles(({ colours, shadows }) => ({
  options: { gap: 6 },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colours.surface,
    boxShadow: shadows.card,
  },
  selected: { backgroundColor: colours.primary },
}));
