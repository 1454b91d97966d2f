import type { ReactElement } from 'react';

import { Banner } from '@/components/common/Banner';
import type { ImportPreview } from '@/services/planImport/planImport.types';
import { formatCount } from '@/utils/text';

/** Accounts for the rows that the import will not add. */
export function PreviewNotices({
  preview,
  rowNoun,
}: {
  preview: ImportPreview;
  rowNoun: string;
}): ReactElement {
  const { newPoints, existingPoints, problems } = preview;
  const existingText = `The plan already has ${formatCount(existingPoints.length, 'point')} from this file.`;
  return (
    <>
      {existingPoints.length > 0 && (
        <Banner
          severity="info"
          message={newPoints.length > 0 ? existingText : `Nothing to add. ${existingText}`}
        />
      )}
      {problems.length > 0 && (
        <Banner
          message={`${formatCount(problems.length, rowNoun.toLowerCase())} will be left out. See why below.`}
        />
      )}
    </>
  );
}
