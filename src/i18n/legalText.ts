import type { Publisher } from '../domain/publisher';
import { parseDate } from '../domain/time/calendar';
import type { Locale } from './locale';

/** Update this whenever the English text of either document changes. */
const REVISION_DATE = '2027-01-10';

export const LEGAL_DOCUMENTS = ['privacyPolicy', 'terms'] as const;

export type LegalDocument = (typeof LEGAL_DOCUMENTS)[number];

const SECTIONS = {
  privacyPolicy: ['phone', 'account', 'links', 'reports', 'ads', 'processing', 'rights'],
  terms: ['use', 'content', 'subscription', 'liability', 'changes'],
} as const satisfies Record<LegalDocument, readonly string[]>;

export interface LegalText {
  title: string;
  revision: string;
  introduction: string;
  sections: { heading: string; body: string }[];
}

/** The app and the `legalPage` function show the same text. */
export function getLegalText(
  document: LegalDocument,
  publisher: Publisher,
  { t, formatDate }: Pick<Locale, 't' | 'formatDate'>,
): LegalText {
  return {
    title: t(`legal.${document}.title`),
    revision: t('legal.revision', { date: formatDate(parseDate(REVISION_DATE), 'long') }),
    introduction: t(`legal.${document}.introduction`, publisher),
    sections: [...SECTIONS[document], 'contact' as const].map((section) => ({
      heading: t(`legal.sections.${section}.heading`),
      body: t(`legal.sections.${section}.body`, publisher),
    })),
  };
}
