import { codeOf, type FailureCode, type FileFault } from '@/lib/failure';
import { failures } from '@/locales/en/failures';
import { t } from '@/locales/i18n';

export interface Message {
  title: string;
  detail?: string;
}

const isFileFault = (code: FailureCode): code is FileFault => code in failures.fileCause;

export function describeCode(code: FailureCode | null): Message {
  if (code && isFileFault(code)) return { title: t('failures.noTrackPoints'), detail: t(`failures.fileCause.${code}`) };
  const key = code ?? 'unexpected';
  return { title: t(`failures.${key}.title`), detail: t(`failures.${key}.detail`) };
}

/** What happened and what to do, for whatever was thrown. */
export const describeFailure = (error: unknown): Message => describeCode(codeOf(error));

/** Whatever stops the generator gets its one headline, with the cause beneath. */
export function describeNoRoute(error: unknown): Message {
  const { title, detail } = describeFailure(error);
  return { title: t('failures.noRoute'), detail: codeOf(error) === 'noRoad' ? detail : `${title}. ${detail}` };
}
