/** In points, 72 per inch. */
interface PageSize {
  widthPt: number;
  heightPt: number;
}

const LETTER: PageSize = { widthPt: 612, heightPt: 792 };
const A4: PageSize = { widthPt: 595, heightPt: 842 };

/** The regions whose paper size in Unicode CLDR is US Letter. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPageSize(regionCode: string | null): PageSize {
  return regionCode !== null && LETTER_REGION_CODES.includes(regionCode) ? LETTER : A4;
}
