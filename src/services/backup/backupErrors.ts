import { UserFacingError } from '@/utils/errors';

const REFUSAL_MESSAGES = {
  notBackup: 'This file is not a Lithopin backup. Choose a zip made with “Back up project”.',
  truncated: 'This backup is cut short. Copy or download it again.',
  damaged: 'This backup is damaged. Copy it again, or use another backup.',
  newerVersion: 'This backup was made by a newer version of Lithopin. Update the app to restore it.',
  unsafePath: 'This backup names a file outside its project, so it cannot be trusted.',
};

export class BackupRefusedError extends UserFacingError {
  /** `detail` is a sentence for the user that names the damaged part. */
  constructor(
    reason: keyof typeof REFUSAL_MESSAGES,
    { detail, cause }: { detail?: string; cause?: unknown } = {},
  ) {
    super([detail, REFUSAL_MESSAGES[reason]].filter(Boolean).join(' '), { cause });
  }
}
