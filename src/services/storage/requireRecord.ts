import type { ServiceContext } from '@/services/serviceContext';
import type { SurveyRecords, TableName } from '@/types/repository.types';
import { UserFacingError } from '@/utils/errors';

export class RecordNotFoundError extends UserFacingError {
  constructor() {
    super('This has been deleted. Go back to see what is left.');
  }
}

export async function requireRecord<Table extends TableName>(
  { repository }: ServiceContext,
  table: Table,
  id: string,
): Promise<SurveyRecords[Table]> {
  const record = await repository.getRecord(table, id);
  if (!record) throw new RecordNotFoundError();
  return record;
}
