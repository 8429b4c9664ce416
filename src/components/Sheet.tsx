import { confirmDiscard } from './confirmAction';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';

interface SheetProps extends SheetFrameProps {
  /** While true, a dismissal by the user asks for confirmation first. */
  hasChanges?: boolean;
}

/** The root of a component that is passed to `openSheet`. */
export function Sheet({ hasChanges, onClose, ...props }: SheetProps) {
  async function confirmAndClose() {
    if (await confirmDiscard()) onClose();
  }
  return <SheetFrame onClose={hasChanges ? confirmAndClose : onClose} {...props} />;
}
