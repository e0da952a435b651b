import type { TFunction } from 'i18next';

import type { ExportFileError, RecordError } from '@/domain/exportErrors';
import { MAX_FILE_MEGABYTES } from '@/domain/exportFile';

function formatField(t: TFunction, field: string): string {
  return t(`data.refusals.fields.${field}`, { defaultValue: field });
}

function formatRecordError(t: TFunction, error: RecordError): string {
  const { code, collection, index, recordName, maxLength = '' } = error;
  const record =
    recordName === null
      ? t(`data.refusals.collections.${collection}.unnamed`)
      : t(`data.refusals.collections.${collection}.named`, { name: recordName });
  const field = formatField(t, error.field);
  return t('data.refusals.withPosition', {
    message: t(`data.refusals.causes.${code}.message`, { record, field, maxLength }),
    collection: t(`data.refusals.collections.${collection}.plural`),
    position: index + 1,
  });
}

/** Returns the explanation of `error`, naming its record and field if it has them. */
export function formatRefusal(t: TFunction, error: ExportFileError): string {
  if ('index' in error) return formatRecordError(t, error);
  switch (error.code) {
    case 'tooLarge':
      return t('data.refusals.causes.tooLarge.message', { megabytes: MAX_FILE_MEGABYTES });
    case 'invalidSetting':
      return t('data.refusals.causes.invalidSetting.message', {
        field: formatField(t, error.field),
      });
    case 'missingCollection':
      return t('data.refusals.causes.missingCollection.message', {
        collection: t(`data.refusals.collections.${error.collection}.plural`),
      });
    default:
      return t(`data.refusals.causes.${error.code}.message`);
  }
}
