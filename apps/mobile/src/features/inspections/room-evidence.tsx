import {
  findContribution,
  getReviewerId,
  type ConditionReport,
  type Contribution,
  type Room,
} from '@rental/domain/inspections';
import { getLeaseParty } from '@rental/domain/leases';
import type { Tenancy } from '@rental/domain/tenancies';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createStylesHook } from '../../ui/theme';
import { radii } from '../../ui/tokens';
import { PhotoThumbnail } from './photo-thumbnail';

interface RoomEvidenceProps {
  tenancy: Tenancy;
  report: ConditionReport;
  room: Room;
}

/** The author's notes and photos of a room, and then the other party's. */
export function RoomEvidence({ tenancy, report, room }: RoomEvidenceProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const reviewerId = getReviewerId(report);
  const notes = findContribution(report, room, report.authorId);
  const remark = findContribution(report, room, reviewerId);

  const renderContribution = ({ text, photos }: Contribution): ReactNode => (
    <>
      {text !== '' && <Text selectable>{text}</Text>}
      {photos.length > 0 && (
        <Row gap="sm" shouldWrap>
          {photos.map((photo) => (
            <PhotoThumbnail
              key={photo.id}
              reportId={report.id}
              photoId={photo.id}
              label={t('inspections.photos.label', { room: room.name, position: room.photos.indexOf(photo) + 1 })}
            />
          ))}
        </Row>
      )}
    </>
  );

  return (
    <>
      {notes && renderContribution(notes)}
      {remark && (
        <Column gap="sm" padding="md" style={styles.remark}>
          <Text variant="label" color="neutral">
            {t('inspections.remark.from', { name: tenancy[`${getLeaseParty(report, reviewerId)}Name`] })}
          </Text>
          {renderContribution(remark)}
        </Column>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  remark: { borderRadius: radii.md, backgroundColor: colors.background },
}));
