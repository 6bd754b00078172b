import { COMMON_SPELLINGS } from '../table/headerSpellings';
import { createCsvReader } from '../table/readCsvSource';

/** These spellings have not been checked against a real BundleHunt export. */
export const readBundleHuntCsv = createCsvReader(COMMON_SPELLINGS);
