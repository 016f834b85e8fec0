import type { AttachedDocument } from '@rental/domain/applications';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/list-row';

type AttachmentRowProps = { document: AttachedDocument } & Pick<ComponentProps<typeof ListRow>, 'trailing' | 'onPress'>;

export function AttachmentRow({ document, ...rowProps }: AttachmentRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="document-text-outline"
      title={document.name}
      subtitle={t(`documents.categories.${document.category}`)}
      {...rowProps}
    />
  );
}
