import type { ServiceContext } from '@/services/serviceContext';
import { requireRecord } from '@/services/storage/requireRecord';
import type { Photo } from '@/types/photo.types';
import type { Project } from '@/types/project.types';
import type { Sample } from '@/types/sample.types';

export interface SampleDetail {
  project: Project;
  sample: Sample;
  photos: Photo[];
}

export async function loadSampleDetail(context: ServiceContext, sampleUuid: string): Promise<SampleDetail> {
  const sample = await requireRecord(context, 'samples', sampleUuid);
  return {
    project: await requireRecord(context, 'projects', sample.projectId),
    sample,
    photos: await context.repository.listSamplePhotos(sampleUuid),
  };
}
