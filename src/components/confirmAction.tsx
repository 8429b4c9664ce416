import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { SheetFrame } from './SheetFrame';
import { openSheet } from './sheetStack';
import { Text } from './Text';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Resolves with true when the user confirms, and with false on any dismissal. */
export function confirmAction({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
}: Confirmation): Promise<boolean> {
  return new Promise((resolve) => {
    openSheet(
      (close) => (
        <SheetFrame
          title={title}
          onClose={close}
          footer={
            <ButtonRow>
              <Button label={cancelLabel} variant="secondary" onPress={close} />
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'danger' : 'primary'}
                onPress={() => {
                  resolve(true);
                  close();
                }}
              />
            </ButtonRow>
          }
        >
          <Text colour="textMuted">{message}</Text>
        </SheetFrame>
      ),
      () => resolve(false),
    );
  });
}

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: 'Discard your changes?',
    message: 'What you entered hasn’t been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}
