import type { Draft } from '@/types/sampleForm.types';
import { formatDayAndTime } from '@/utils/displayTime';
import { formatCount } from '@/utils/text';

export function describeDraft({ form, updatedAt }: Draft): { title: string; message: string } {
  const photos = form.photos.length > 0 ? ` · ${formatCount(form.photos.length, 'photo')}` : '';
  return {
    title:
      `${form.mode === 'capture' ? 'Unfinished sample' : 'Unsaved changes to'} ${form.texts.sampleId}`.trim(),
    message: formatDayAndTime(updatedAt) + photos,
  };
}
