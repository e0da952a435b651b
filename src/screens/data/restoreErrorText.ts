import type { TFunction } from 'i18next';

import type { ExportFileError, RecordError } from '@/domain/exportErrors';
import { MAX_FILE_MEGABYTES } from '@/domain/exportFormat';

function formatField(t: TFunction, field: string): string {
  return t(`data.restoreErrors.fields.${field}`, { defaultValue: field });
}

function formatRecordError(t: TFunction, error: RecordError): string {
  const { code, collection, index, recordName, maxLength = '' } = error;
  const record =
    recordName === null
      ? t(`data.restoreErrors.collections.${collection}.unnamed`)
      : t(`data.restoreErrors.collections.${collection}.named`, { name: recordName });
  const field = formatField(t, error.field);
  return t('data.restoreErrors.withPosition', {
    message: t(`data.restoreErrors.causes.${code}.message`, { record, field, maxLength }),
    collection: t(`data.restoreErrors.collections.${collection}.plural`),
    position: index + 1,
  });
}

/** Returns the explanation of `error`, naming its record and field if it has them. */
export function formatRestoreError(t: TFunction, error: ExportFileError): string {
  if ('index' in error) return formatRecordError(t, error);
  switch (error.code) {
    case 'tooLarge':
      return t('data.restoreErrors.causes.tooLarge.message', { megabytes: MAX_FILE_MEGABYTES });
    case 'invalidSetting':
      return t('data.restoreErrors.causes.invalidSetting.message', {
        field: formatField(t, error.field),
      });
    case 'missingCollection':
      return t('data.restoreErrors.causes.missingCollection.message', {
        collection: t(`data.restoreErrors.collections.${error.collection}.plural`),
      });
    default:
      return t(`data.restoreErrors.causes.${error.code}.message`);
  }
}
