import type { ReactNode } from 'react';
import type { LocalFile } from '../../device/files';
import { Sheet } from '../../ui/sheet';
import { FileSources, type FileSourcesProps } from './file-sources';

interface FileSourceSheetProps extends FileSourcesProps {
  title: string;
  onClose(): void;
  /** Shown above the sources. */
  children?: ReactNode;
}

/** Stays open behind the system picker: iOS cannot present a picker while a modal is closing. */
export function FileSourceSheet({ title, onPick, onClose, children, ...pickOptions }: FileSourceSheetProps): ReactNode {
  function pickFiles(files: LocalFile[]): void {
    onClose();
    onPick(files);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <FileSources {...pickOptions} onPick={pickFiles} />
    </Sheet>
  );
}
