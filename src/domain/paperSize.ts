/** The regions for which CLDR gives US Letter as the paper size. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** `languageTag` is a BCP 47 tag, in which only the region subtag has two uppercase letters. */
export function getPaperSize(languageTag: string): 'a4' | 'letter' {
  return languageTag.split('-').some((subtag) => LETTER_REGIONS.includes(subtag)) ? 'letter' : 'a4';
}
